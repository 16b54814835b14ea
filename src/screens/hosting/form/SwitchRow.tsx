import type {ReactElement} from 'react';
import {InfoRow} from '../../../components/content/InfoRow';
import {Toggle} from '../../../components/forms/Toggle';
import type {Glyph} from '../../../components/icons/Icon';

interface SwitchRowProps {
  icon: Glyph;
  title: string;
  subtitle: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  value,
  onChange,
  ...row
}: SwitchRowProps): ReactElement {
  return (
    <InfoRow
      {...row}
      trailing={<Toggle label={row.title} value={value} onChange={onChange} />}
    />
  );
}

import type {ReactElement} from 'react';
import {Text, type TextTone} from '../Text';
import {Tappable, type TappableProps} from './Tappable';

interface TextLinkProps extends Omit<TappableProps, 'children'> {
  label: string;
  tone?: TextTone;
}

export function TextLink({
  label,
  tone = 'link',
  className = '',
  ...props
}: TextLinkProps): ReactElement {
  return (
    <Tappable
      className={`min-h-touch min-w-touch items-center justify-center rounded-lg ${className}`}
      {...props}>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Tappable>
  );
}

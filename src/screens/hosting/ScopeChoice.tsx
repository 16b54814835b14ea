import type {SeriesScope} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/content/Card';
import {RadioRow} from '../../components/forms/RadioRow';
import {CalendarIcon, RepeatIcon} from '../../components/icons/icons';

const choices = [
  {scope: 'this', icon: CalendarIcon},
  {scope: 'following', icon: RepeatIcon},
] as const;

interface ScopeChoiceProps {
  laterDates: number;
  value: SeriesScope;
  onChange(scope: SeriesScope): void;
}

/** Which dates of a series an act covers. A last or only date needs no choice. */
export function ScopeChoice({
  laterDates,
  value,
  onChange,
}: ScopeChoiceProps): ReactElement | null {
  const {t} = useTranslation();
  if (laterDates === 0) {
    return null;
  }

  return (
    <Card
      padding="rows"
      role="radiogroup"
      aria-label={t('hosting.scope.label')}>
      {choices.map(({scope, icon}) => (
        <RadioRow
          key={scope}
          checked={scope === value}
          icon={icon}
          title={t(`hosting.scope.${scope}`)}
          subtitle={t(`hosting.scope.${scope}Hint`, {dates: laterDates + 1})}
          onPress={() => onChange(scope)}
        />
      ))}
    </Card>
  );
}

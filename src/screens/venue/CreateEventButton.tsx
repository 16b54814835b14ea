import type {LocalDay, Venue} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PlusIcon} from '../../components/icons/icons';
import {WriteButton} from '../shared/WriteButton';
import {suggestedSlot} from './layout/focus';
import {useGrid} from './useGrid';
import {useHostAt} from './useHostAt';

interface CreateEventButtonProps {
  venue: Venue;
  /** The day on show, which the form starts from. */
  day: LocalDay;
}

export function CreateEventButton({
  venue,
  day,
}: CreateEventButtonProps): ReactElement {
  const {t} = useTranslation();
  const {grid} = useGrid(venue, day, 'day');
  const hostAt = useHostAt(venue.id);

  return (
    <WriteButton
      icon={PlusIcon}
      label={t('hosting.form.create')}
      onPress={() => hostAt(grid && suggestedSlot(grid))}
    />
  );
}

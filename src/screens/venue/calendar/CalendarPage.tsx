import type {LocalDay, Venue} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Card} from '../../../components/content/Card';
import {Skeleton} from '../../../components/feedback/Skeleton';
import {Text} from '../../../components/Text';
import {ReadFailure} from '../../shared/ReadFailure';
import type {CalendarView} from '../layout/days';
import {useGrid} from '../useGrid';
import {metrics} from './metrics';
import {TimeGrid} from './TimeGrid';

interface CalendarPageProps {
  venue: Venue;
  day: LocalDay;
  view: CalendarView;
}

export function CalendarPage({
  venue,
  day,
  view,
}: CalendarPageProps): ReactElement {
  const {t} = useTranslation();
  const {grid, week} = useGrid(venue, day, view);
  const isEmpty = grid?.columns.every(column => column.blocks.length === 0);
  const hasSlots = grid?.columns.some(column => column.slots.length > 0);
  const pending = week.error ? (
    <ScrollView contentContainerClassName="grow justify-center">
      <ReadFailure compact error={week.error} onRetry={week.refetch} />
    </ScrollView>
  ) : (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-8 p-4 pl-16">
      <Skeleton className="h-14 rounded-field" />
      <Skeleton className="h-24 rounded-field" />
      <Skeleton className="h-14 rounded-field" />
    </View>
  );

  return (
    <Card
      padding="none"
      className="flex-1 overflow-hidden"
      style={{marginHorizontal: metrics[view].margin}}>
      {isEmpty && (
        <Text
          variant="caption"
          tone="quiet"
          className="border-b border-hairline px-4 py-2.5 text-center">
          {t(hasSlots ? 'venue.empty.open' : `venue.empty.${view}`)}
        </Text>
      )}
      {grid ? <TimeGrid grid={grid} venue={venue} view={view} /> : pending}
    </Card>
  );
}

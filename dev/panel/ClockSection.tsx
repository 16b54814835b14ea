import {useMutation} from '@tanstack/react-query';
import {addMinutes} from 'date-fns/addMinutes';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../src/components/buttons/Button';
import {Text} from '../../src/components/Text';
import {useNow} from '../../src/hooks/useNow';
import {useServices} from '../../src/hooks/useServices';
import {queryClient} from '../../src/store/queryCache';
import {timeZone} from '../demo/chicago';
import type {Backstage} from './Backstage';
import {Section} from './Section';

const STEPS = {'+10 min': 10, '+1 hour': 60, '+1 day': 24 * 60};

const chicagoTime = new Intl.DateTimeFormat(undefined, {
  timeZone,
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: 'numeric',
});

export function ClockSection({
  moveClock,
}: Pick<Backstage, 'moveClock'>): ReactElement {
  const {clock} = useServices();
  const now = useNow();
  const move = useMutation({
    mutationFn: moveClock,
    onSuccess: () => queryClient.invalidateQueries(),
  });

  return (
    <Section title="Clock in Chicago" error={move.error}>
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="subheading">{chicagoTime.format(now)}</Text>
        <Button
          size="small"
          variant="outline"
          label="Real time"
          onPress={() => move.mutate(new Date())}
        />
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {Object.entries(STEPS).map(([label, minutes]) => (
          <Button
            key={label}
            size="small"
            variant="soft"
            className="grow"
            label={label}
            disabled={move.isPending}
            onPress={() => move.mutate(addMinutes(clock.now(), minutes))}
          />
        ))}
      </View>
    </Section>
  );
}

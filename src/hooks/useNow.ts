import {toLocalDay, type LocalDay} from '@turnout/contract';
import {useMemo, useSyncExternalStore} from 'react';
import {createChannel} from '../device/subscription';
import {useServices} from './useServices';

const STEP_MS = {second: 1000, minute: 60_000};

const ticks = createChannel<undefined>(tick => {
  const timer = setInterval(() => tick(undefined), STEP_MS.second);
  return () => clearInterval(timer);
});

/** The time, rounded down. Events keep to whole minutes, so those will do. */
export function useNow(step: keyof typeof STEP_MS = 'minute'): Date {
  const {clock} = useServices();
  const stepMs = STEP_MS[step];
  const steps = useSyncExternalStore(ticks.subscribe, () =>
    Math.floor(clock.now().getTime() / stepMs),
  );
  return useMemo(() => new Date(steps * stepMs), [steps, stepMs]);
}

export function useToday(timeZone: string): LocalDay {
  return toLocalDay(useNow(), timeZone);
}

import {
  fromLocalTime,
  latestStart,
  startProblem,
  toLocalDay,
  toLocalTime,
  type Instant,
  type LocalTime,
  type Problem,
} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {Sheet} from '../../../components/sheets/Sheet';
import {useNow} from '../../../hooks/useNow';
import {useServices} from '../../../hooks/useServices';
import {joinFacts} from '../../../utils/format';
import {timeZoneNote} from '../../../utils/formatTime';
import {ProblemNotice} from '../../shared/ProblemNotice';

interface StartSheetProps {
  open: boolean;
  start: Instant;
  timeZone: string;
  onPick(start: Instant): void;
  onClose(): void;
}

export function StartSheet({
  start,
  timeZone,
  onPick,
  ...sheet
}: StartSheetProps): ReactElement {
  const {t} = useTranslation();
  const {TimePicker} = useServices().device;
  const now = useNow();
  const [time, setTime] = useState<LocalTime | null>(null);
  const picked = time ? fromLocalTime(time, timeZone) : start;
  const problem: Problem | null = picked
    ? startProblem(picked, now)
    : {code: 'start_skipped_by_clocks'};
  const confirm = (): void => {
    onPick(picked ?? start);
    sheet.onClose();
  };

  return (
    <Sheet
      title={joinFacts(t('hosting.start.label'), timeZoneNote(start, timeZone))}
      dragsByHandle
      onClosed={() => setTime(null)}
      {...sheet}>
      <TimePicker
        value={time ?? toLocalTime(start, timeZone)}
        minDay={toLocalDay(now, timeZone)}
        maxDay={toLocalDay(latestStart(now), timeZone)}
        onChange={setTime}
      />
      <ProblemNotice problem={problem} />
      <Button
        label={t('common.done')}
        disabled={problem !== null}
        onPress={confirm}
      />
    </Sheet>
  );
}

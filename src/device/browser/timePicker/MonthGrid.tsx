import {addLocalDays, type LocalDay} from '@turnout/contract';
import {
  type KeyboardEvent,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import {formatDay} from '../../../utils/formatTime';
import {MonthHeader} from './MonthHeader';
import {addMonths, daysAround, monthOf} from './months';

const KEY_MOVES: Record<string, (day: LocalDay) => LocalDay> = {
  ArrowLeft: day => addLocalDays(day, -1),
  ArrowRight: day => addLocalDays(day, 1),
  ArrowUp: day => addLocalDays(day, -7),
  ArrowDown: day => addLocalDays(day, 7),
  PageUp: day => addMonths(day, -1),
  PageDown: day => addMonths(day, 1),
};

interface MonthGridProps {
  selected: LocalDay;
  minDay: LocalDay;
  maxDay: LocalDay;
  onSelect(day: LocalDay): void;
}

export function MonthGrid({
  selected,
  minDay,
  maxDay,
  onSelect,
}: MonthGridProps): ReactNode {
  const inRange = (day: LocalDay): LocalDay =>
    [minDay, day, maxDay].sort()[1] ?? day;
  /** The day that the keyboard is on. Its month is the one shown. */
  const [cursor, setCursor] = useState(inRange(selected));
  const cursorButton = useRef<HTMLButtonElement>(null);
  const takesFocus = useRef(false);

  useEffect(() => {
    if (takesFocus.current) {
      cursorButton.current?.focus();
    }
  }, [cursor]);

  function moveCursor(day: LocalDay, {focus}: {focus: boolean}): void {
    takesFocus.current = focus;
    setCursor(inRange(day));
  }

  function handleKey(event: KeyboardEvent): void {
    const move = KEY_MOVES[event.key];
    if (move) {
      event.preventDefault();
      moveCursor(move(cursor), {focus: true});
    }
  }

  const month = monthOf(cursor);
  const title = formatDay(cursor, {month: 'long', year: 'numeric'});
  const days = daysAround(cursor);

  return (
    <div>
      <MonthHeader
        title={title}
        hasPrevious={month > monthOf(minDay)}
        hasNext={month < monthOf(maxDay)}
        onStep={months => moveCursor(addMonths(cursor, months), {focus: false})}
      />
      <div
        role="group"
        aria-label={title}
        className="-mx-3.5 grid grid-cols-7 justify-items-center"
        onKeyDown={handleKey}>
        {days.slice(0, 7).map(day => (
          <span
            key={`weekday-${day}`}
            aria-hidden
            className="py-[5px] font-regular text-xs text-quiet">
            {formatDay(day, {weekday: 'short'})}
          </span>
        ))}
        {days.map(day => (
          <button
            key={day}
            ref={day === cursor ? cursorButton : undefined}
            type="button"
            tabIndex={day === cursor ? 0 : -1}
            disabled={day !== inRange(day)}
            aria-label={formatDay(day, {dateStyle: 'full'})}
            aria-pressed={day === selected}
            className={`size-touch rounded-full text-sm enabled:active:opacity-70 disabled:opacity-30 ${lookOf(day, selected, month)}`}
            onClick={() => {
              moveCursor(day, {focus: true});
              onSelect(day);
            }}>
            {new Date(day).getUTCDate()}
          </button>
        ))}
      </div>
    </div>
  );
}

function lookOf(day: LocalDay, selected: LocalDay, month: string): string {
  if (day === selected) {
    return 'bg-ink font-semibold text-on-ink';
  }
  return monthOf(day) === month
    ? 'font-semibold text-ink enabled:hover:bg-hairline'
    : 'font-regular text-quiet enabled:hover:bg-hairline';
}

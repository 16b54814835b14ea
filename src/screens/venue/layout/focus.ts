import type {CalendarView} from './days';
import {USUAL_DURATION_MIN} from './freeSlots';
import type {Column, Extent, Grid} from './grid';

const MORNING = 7 * 60;
const AFTER_WORK = 17 * 60;
/** About as much of a day as a phone shows at once. */
const SCREENFUL = 6 * 60;

/** In points: the height that a block should have, and an hour's least and most. */
const heights = {
  day: {block: 44, min: 60, max: 120},
  week: {block: 24, min: 48, max: 96},
};

function blocksOf({columns}: Grid): Extent[] {
  return columns.flatMap(column => column.blocks);
}

/** Points a minute. The grid stretches until its shortest event is easy to read and tap. */
export function scaleOf(grid: Grid, view: CalendarView): number {
  const shortest = Math.min(...blocksOf(grid).map(({length}) => length));
  const {block, min, max} = heights[view];
  return Math.min(Math.max(block / shortest, min / 60), max / 60);
}

/** Where a grid opens: today at the present, otherwise where most events start. */
export function usefulMinute(grid: Grid): number {
  const [first, ...otherDays] = grid.columns;
  const nowAt = otherDays.length === 0 ? first?.nowAt : null;
  const starts = blocksOf(grid)
    .map(block => block.top)
    .sort((a, b) => a - b);
  // What runs over from the night before counts only if there is nothing else.
  const inView = (top: number): number =>
    starts.filter(start => start >= Math.max(top, 0) && start < top + SCREENFUL)
      .length;
  const [busiest] = [...starts].sort((a, b) => inView(b) - inView(a));
  return nowAt ?? busiest ?? AFTER_WORK;
}

/** The free hour to point out on a day's grid: the first that its reader will see. */
export function suggestedSlot(grid: Grid): Column['slots'][number] | undefined {
  const from = Math.max(usefulMinute(grid), MORNING);
  return grid.columns[0]?.slots.find(
    slot => slot.top >= from && slot.durationMin === USUAL_DURATION_MIN,
  );
}

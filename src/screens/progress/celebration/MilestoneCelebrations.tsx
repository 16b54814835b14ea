import {useEffect, useState, type ReactElement} from 'react';
import {useIsAnySheetPresent} from '../../../components/sheets/useSheetPresence';
import {
  useMarkCelebrated,
  useNewMilestones,
  type Milestone,
} from '../../../hooks/progress/milestones';
import {MilestoneSheet} from './MilestoneSheet';

/** Shows each new level and trophy once, over whichever screen is open. */
export function MilestoneCelebrations(): ReactElement | null {
  const [shown, setShown] = useState<Milestone[]>([]);
  const [isOpen, setOpen] = useState(false);
  const {mutate: markCelebrated} = useMarkCelebrated();
  const isStageTaken = useIsAnySheetPresent() || isOpen;
  const next = useNewMilestones().find(
    ({id}) => !shown.some(earlier => earlier.id === id),
  );

  useEffect(() => {
    if (next && !isStageTaken) {
      setShown(earlier => [...earlier, next]);
      setOpen(true);
      markCelebrated(next.id);
    }
  }, [next, isStageTaken, markCelebrated]);

  const current = shown.at(-1);
  return current ? (
    <MilestoneSheet
      milestone={current}
      open={isOpen}
      onClose={() => setOpen(false)}
    />
  ) : null;
}

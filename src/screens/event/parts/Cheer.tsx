import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {Celebration} from '../../../components/feedback/Celebration';

interface CheerProps {
  score: number;
  onRise?(by: number): void;
}

/** Throws confetti over its parent each time the score goes up. */
export function Cheer({score, onRise}: CheerProps): ReactElement | null {
  const lastScore = useRef(score);
  const [rises, setRises] = useState(0);
  const reportRise = useEffectEvent((by: number) => onRise?.(by));

  useEffect(() => {
    if (score > lastScore.current) {
      setRises(count => count + 1);
      reportRise(score - lastScore.current);
    }
    lastScore.current = score;
  }, [score]);

  return rises > 0 ? <Celebration key={rises} /> : null;
}

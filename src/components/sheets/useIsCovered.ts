import {useId, useLayoutEffect} from 'react';
import {create} from 'zustand';

const usePile = create<string[]>(() => []);

/** Whether another sheet has opened over this one. */
export function useIsCovered(isPresent: boolean): boolean {
  const id = useId();

  useLayoutEffect(() => {
    if (!isPresent) {
      return undefined;
    }
    usePile.setState(pile => [...pile, id], true);
    return () =>
      usePile.setState(pile => pile.filter(other => other !== id), true);
  }, [id, isPresent]);

  return usePile(pile => pile.slice(0, -1).includes(id));
}

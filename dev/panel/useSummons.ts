import {useEffect, useState} from 'react';

const HASH = '#dev';

// Read before the app's navigator rewrites the address.
const summonedAtLaunch = location.hash === HASH;

/** In a narrow window, F2 or `#dev` in the address swaps the app for the panel. */
export function useSummons(): {isSummoned: boolean; dismiss(): void} {
  const [isSummoned, setSummoned] = useState(summonedAtLaunch);

  useEffect(() => {
    const listening = new AbortController();
    const {signal} = listening;
    addEventListener(
      'hashchange',
      ({newURL}) => setSummoned(newURL.endsWith(HASH)),
      {signal},
    );
    addEventListener(
      'keydown',
      ({key}) => key === 'F2' && setSummoned(shown => !shown),
      {signal, capture: true},
    );
    return () => listening.abort();
  }, []);

  function dismiss(): void {
    history.replaceState(history.state, '', location.href.replace(HASH, ''));
    setSummoned(false);
  }

  return {isSummoned, dismiss};
}

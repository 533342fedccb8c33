import { useEffect, useState } from 'react';
import { useLocationTracker } from '../../hooks/useLocation.js';
import { appendFix, averageFixes } from '../../location/averageFixes.js';

/**
 * @returns {{averagedFix: object|null, startAveraging: (firstFix: object) => void, stopAveraging: () => void}}
 *   `averagedFix` follows each new fix, and is null unless averaging has started
 */
export function useFixAverage() {
  const tracker = useLocationTracker();
  const [fixes, setFixes] = useState(null);

  useEffect(
    () =>
      tracker.store.subscribe(({ fix }, previousState) => {
        if (fix && fix !== previousState.fix) setFixes((series) => series && appendFix(series, fix));
      }),
    [tracker],
  );

  return {
    averagedFix: fixes && averageFixes(fixes),
    startAveraging: (firstFix) => setFixes([firstFix]),
    stopAveraging: () => setFixes(null),
  };
}

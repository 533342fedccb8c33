import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { vibrateWarning } from '../../../components/location/vibrateWarning.js';
import { useLocationTracker } from '../../../hooks/useLocation.js';
import { useServices } from '../../../hooks/useServices.js';
import { assessAccuracy, assessFix, isSameSource } from '../../../location/fixRules.js';

const KEEP_AWAKE_TAG = 'walkRecording';
const ASSESSMENTS_BEST_FIRST = ['accepted', 'missesTarget', 'rejected'];
const STOPPED = { startFix: null, pauseReason: null };

/** The user approved `startFix`, so the walk continues with every fix of its source that is rated no worse. */
function getPauseReason(fix, startFix, project) {
  const assessment = assessFix(fix, project);
  if (assessment === 'stale') return 'fixLost';
  if (!isSameSource(fix, startFix)) return 'sourceChanged';

  const approvedAssessment = assessAccuracy(startFix.accuracyM, project.accuracyTargetM);
  const isWorse = ASSESSMENTS_BEST_FIRST.indexOf(assessment) > ASSESSMENTS_BEST_FIRST.indexOf(approvedAssessment);
  return isWorse ? 'accuracyDropped' : null;
}

/**
 * Reports fixes while the user walks, and keeps the screen on. An interrupted walk never resumes by itself: the user
 * has moved on by then, and the gap would become a straight edge that nobody chose.
 *
 * @param {object} project
 * @param {(fix: object) => boolean} onFix - returns false when the shape can hold no more points
 * @returns {{isRecording: boolean, pauseReason: string|null, startRecording: Function, stopRecording: Function}}
 *   `startRecording` takes an approved fix
 */
export function useWalkRecording(project, onFix) {
  const { appState, keepAwake } = useServices();
  const navigation = useNavigation();
  const tracker = useLocationTracker();
  const [{ startFix, pauseReason }, setWalk] = useState(STOPPED);

  const checkFix = useEffectEvent((fix) => getPauseReason(fix, startFix, project));
  const reportFix = useEffectEvent((fix) => onFix({ ...fix, overrideReason: startFix.overrideReason }));

  useEffect(() => {
    if (!startFix) return undefined;

    let isPaused = false;
    function pauseWalk(reason) {
      if (!isPaused) vibrateWarning();
      isPaused = true;
      setWalk({ startFix: null, pauseReason: reason });
    }

    function handleLocation({ fix }) {
      if (isPaused) return;
      const reason = checkFix(fix);
      if (reason) pauseWalk(reason);
      else if (!reportFix(fix)) pauseWalk('shapeFull');
    }

    const subscriptions = [
      tracker.store.subscribe(handleLocation),
      appState.subscribe((isActive) => !isActive && pauseWalk('backgrounded')),
      navigation.addListener('blur', () => pauseWalk('screenLeft')),
    ];
    keepAwake.activate(KEEP_AWAKE_TAG);
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      keepAwake.deactivate(KEEP_AWAKE_TAG);
    };
  }, [appState, keepAwake, navigation, startFix, tracker]);

  return {
    isRecording: startFix !== null,
    pauseReason,
    startRecording(approvedFix) {
      onFix(approvedFix);
      setWalk({ startFix: approvedFix, pauseReason: null });
    },
    stopRecording: () => setWalk(STOPPED),
  };
}

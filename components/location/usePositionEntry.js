import { useState } from 'react';
import { useLocation } from '../../hooks/useLocation.js';
import { parseCoordinates } from '../../location/parseCoordinates.js';
import { useFixAverage } from './useFixAverage.js';

/**
 * Holds a point's new position, which is the live fix, an average of fixes or typed coordinates.
 *
 * @returns {object} `coordinates` is the position as it stands, or null when there is none yet
 */
export function usePositionEntry() {
  const { fix: liveFix, phoneProblem } = useLocation();
  const { averagedFix, startAveraging, stopAveraging } = useFixAverage();
  const [prefersTyping, setPrefersTyping] = useState(false);
  const [text, setText] = useState('');
  const [showsTextError, setShowsTextError] = useState(false);

  const canMeasure = phoneProblem === null;
  const isTyping = prefersTyping || !canMeasure;
  const fix = averagedFix ?? liveFix;
  const parsedText = parseCoordinates(text);
  const typedCoordinates = parsedText.error ? null : parsedText;

  return {
    coordinates: isTyping ? typedCoordinates : fix,
    liveFix,
    averagedFix,
    startAveraging: () => startAveraging(liveFix),
    stopAveraging,
    canMeasure,
    isTyping,
    setTyping(shouldType) {
      stopAveraging();
      setPrefersTyping(shouldType);
    },
    text,
    textError: showsTextError ? parsedText.error : undefined,
    showTextError: () => setShowsTextError(true),
    changeText(nextText) {
      setPrefersTyping(true);
      setShowsTextError(false);
      setText(nextText);
    },
  };
}

import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { calculateCameraBearing } from '../location/cameraBearing.js';
import { createLocationTracker } from '../location/locationTracker.js';
import { makeCancelable } from '../location/subscriptions.js';
import { useServices } from './useServices.js';

const FULL_CIRCLE_DEG = 360;

const LocationContext = createContext(null);

/** Runs the app's one location tracker. Mount it inside the services provider. */
export function LocationProvider({ children }) {
  const services = useServices();
  const [tracker] = useState(() => createLocationTracker(services));
  useEffect(() => tracker.start(), [tracker]);

  return <LocationContext value={tracker}>{children}</LocationContext>;
}

/** @returns {object} the tracker of location/locationTracker.js, for its actions and its store */
export function useLocationTracker() {
  return use(LocationContext);
}

/**
 * Watches the position while the calling screen is focused.
 *
 * @returns {object} `settings` and the result of `selectLocation`; `fix` is null when there is no current one
 */
export function useLocation() {
  const tracker = useLocationTracker();
  useFocusEffect(useCallback(() => tracker.addWatcher(), [tracker]));
  return useStore(tracker.store);
}

function roundHeading(headingDeg) {
  return headingDeg === null ? null : Math.round(headingDeg) % FULL_CIRCLE_DEG;
}

function watchHeading({ phoneLocation }, onDirection) {
  return phoneLocation.watchHeading((headingDeg) => onDirection(roundHeading(headingDeg)));
}

function watchCameraBearing({ compass }, onDirection) {
  return compass.watchSensors((reading) => onDirection(calculateCameraBearing(reading)));
}

function useTrueDirection(watchDirection) {
  const services = useServices();
  // True north needs the declination at the current position, and so the location permission.
  const { permission } = useLocation();
  const hasPermission = permission === 'granted' || permission === 'approximate';
  const [directionDeg, setDirectionDeg] = useState(null);

  useFocusEffect(
    useCallback(() => {
      if (!hasPermission) return undefined;

      const clearDirection = () => setDirectionDeg(null);
      const cancelWatch = makeCancelable(watchDirection(services, setDirectionDeg), clearDirection);
      return () => {
        cancelWatch();
        clearDirection();
      };
    }, [hasPermission, services, watchDirection]),
  );

  return directionDeg;
}

/**
 * Watches where the phone's top edge points while the calling screen is focused.
 *
 * @returns {number|null} whole degrees clockwise from true north, or null when unknown
 */
export function useHeading() {
  return useTrueDirection(watchHeading);
}

/**
 * Watches where the back camera points while the calling screen is focused.
 *
 * @returns {number|null} whole degrees clockwise from true north, or null when unknown
 */
export function useCameraBearing() {
  return useTrueDirection(watchCameraBearing);
}

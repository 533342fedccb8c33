import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocation, useLocationTracker } from '../../hooks/useLocation.js';
import { useServices } from '../../hooks/useServices.js';
import { ROUTES } from '../../navigation/routes.js';
import { spacing } from '../../theme.js';
import Banner from '../ui/Banner.js';
import { vibrateWarning } from './vibrateWarning.js';

const NOTICES = {
  receiverLost: {
    message: 'Receiver disconnected. Using the phone’s location until it returns.',
    action: 'checkReceiver',
    vibrates: true,
  },
  mockProviderStopped: {
    message: 'The receiver’s app stopped sending positions. Open it and reconnect the receiver.',
    action: 'dismiss',
    vibrates: true,
  },
  receiverNotPaired: { message: 'No receiver is paired. Using the phone’s location.', action: 'checkReceiver' },
  receiverHasNoFix: { message: 'The receiver has no fix. Give it a clear view of the sky.', action: 'checkReceiver' },
  permissionDenied: { message: 'Sedgeline is not allowed to use your location.', action: 'openSystemSettings' },
  approximateLocation: {
    message: 'Precise location is off for Sedgeline, so positions can be a mile out.',
    action: 'openSystemSettings',
  },
  locationOff: { message: 'Location is switched off. Turn it on in the phone’s settings.' },
};

/**
 * Says why there is no position, or why it comes from another source than the user chose. Renders nothing otherwise.
 *
 * @param {object} props
 * @param {boolean} [props.linksToLocationSettings] - false on that screen itself
 */
export default function LocationBanner({ linksToLocationSettings = true }) {
  const navigation = useNavigation();
  const { phoneLocation } = useServices();
  const tracker = useLocationTracker();
  const { warning, phoneProblem } = useLocation();

  useFocusEffect(
    useCallback(() => {
      if (NOTICES[warning]?.vibrates) vibrateWarning();
    }, [warning]),
  );

  const notices = [NOTICES[warning], NOTICES[phoneProblem]].filter(Boolean);
  if (notices.length === 0) return null;

  const actions = {
    openSystemSettings: { actionLabel: 'Open settings', onAction: () => phoneLocation.openSettings() },
    dismiss: { actionLabel: 'Dismiss', onAction: tracker.dismissMockProviderWarning },
    checkReceiver: linksToLocationSettings && {
      actionLabel: 'Check',
      onAction: () => navigation.navigate(ROUTES.locationSettings),
    },
  };

  return (
    <View style={styles.banners}>
      {notices.map(({ message, action }) => (
        <Banner key={message} message={message} {...actions[action]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});

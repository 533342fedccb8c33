import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet, View } from 'react-native';
import { Portal, useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import LayerPrefetcher from '../components/LayerPrefetcher.js';
import RecoveryBoundary from '../components/RecoveryBoundary.js';
import { useSession } from '../hooks/useSession.js';
import { useDismissSnackbarOnMount } from '../hooks/useSnackbar.js';
import SignInScreen from '../screens/signIn/SignInScreen.js';
import { ROUTES } from './routes.js';
import { STACK_SCREENS } from './stackScreens.js';

const Stack = createStackNavigator();

// With the default of 50 dp, iOS takes a pan that starts near the left edge of a map or photo for a swipe back.
const BACK_SWIPE_EDGE_DP = 20;

const SIGNED_OUT_SCREENS = { [ROUTES.signIn]: SignInScreen };

// Each screen hosts its own sheets and dialogs, so they stay with it when another screen opens on top.
function ScreenLayout({ navigation, children }) {
  useDismissSnackbarOnMount();

  return (
    <RecoveryBoundary onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
      <Portal.Host>{children}</Portal.Host>
    </RecoveryBoundary>
  );
}

/** The app's stack: Sign in alone, or every other screen once there is a session. */
export default function RootNavigator() {
  const { colors, dark } = useTheme();
  const { status } = useSession();
  const isMotionReduced = useReducedMotion();

  if (status === 'loading') return <View style={[styles.fill, { backgroundColor: colors.header }]} />;

  const screens = status === 'signedIn' ? STACK_SCREENS : SIGNED_OUT_SCREENS;
  const theme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme}>
      {status === 'signedIn' && <LayerPrefetcher />}
      <Stack.Navigator
        screenLayout={(layoutProps) => <ScreenLayout {...layoutProps} />}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.fill,
          gestureResponseDistance: BACK_SWIPE_EDGE_DP,
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useOpenConflicts } from '../hooks/useConflicts.js';
import { useUnsyncedCount } from '../hooks/useSync.js';
import LibraryScreen from '../screens/library/LibraryScreen.js';
import ProjectsScreen from '../screens/projects/ProjectsScreen.js';
import SettingsScreen from '../screens/settings/SettingsScreen.js';
import SyncStatusScreen from '../screens/syncStatus/SyncStatusScreen.js';
import FloatingMenu from './FloatingMenu.js';
import { ROUTES } from './routes.js';

const Tabs = createBottomTabNavigator();

/** The root screens, under the floating menu. */
export default function HomeTabs() {
  const unsyncedCount = useUnsyncedCount();
  const { data: conflictReviews = [] } = useOpenConflicts();

  return (
    <Tabs.Navigator tabBar={(tabBarProps) => <FloatingMenu {...tabBarProps} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name={ROUTES.projects} component={ProjectsScreen} options={{ title: 'Projects', icon: 'folder' }} />
      <Tabs.Screen
        name={ROUTES.syncStatus}
        component={SyncStatusScreen}
        options={{ title: 'Sync', icon: 'sync', badgeCount: unsyncedCount + conflictReviews.length }}
      />
      <Tabs.Screen
        name={ROUTES.library}
        component={LibraryScreen}
        options={{ title: 'Library', icon: 'book-open-variant' }}
      />
      <Tabs.Screen name={ROUTES.settings} component={SettingsScreen} options={{ title: 'Settings', icon: 'cog' }} />
    </Tabs.Navigator>
  );
}

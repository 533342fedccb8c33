import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import LibraryScreen from '../screens/library/LibraryScreen.js';
import ProjectsScreen from '../screens/projects/ProjectsScreen.js';
import SettingsScreen from '../screens/settings/SettingsScreen.js';
import FloatingMenu from './FloatingMenu.js';
import { ROUTES } from './routes.js';

const Tabs = createBottomTabNavigator();

/** The root screens, under the floating menu. */
export default function HomeTabs() {
  return (
    <Tabs.Navigator tabBar={(tabBarProps) => <FloatingMenu {...tabBarProps} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name={ROUTES.projects} component={ProjectsScreen} options={{ title: 'Projects', icon: 'folder' }} />
      <Tabs.Screen
        name={ROUTES.library}
        component={LibraryScreen}
        options={{ title: 'Library', icon: 'book-open-variant' }}
      />
      <Tabs.Screen name={ROUTES.settings} component={SettingsScreen} options={{ title: 'Settings', icon: 'cog' }} />
    </Tabs.Navigator>
  );
}

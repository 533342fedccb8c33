import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import MapTab from '../screens/map/MapTab.js';
import ListTab from '../screens/project/list/ListTab.js';
import ProjectFrame from '../screens/project/ProjectFrame.js';
import ProjectTabBar from '../screens/project/ProjectTabBar.js';
import { ROUTES } from './routes.js';

const Tabs = createBottomTabNavigator();

/** Project detail: the Map and List tabs under one header. */
export default function ProjectTabs({ route }) {
  const { projectId } = route.params;

  return (
    <ProjectFrame projectId={projectId}>
      <Tabs.Navigator
        initialRouteName={ROUTES.projectList}
        backBehavior="none"
        tabBar={(tabBarProps) => <ProjectTabBar projectId={projectId} {...tabBarProps} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name={ROUTES.projectMap} options={{ title: 'Map', icon: 'map-outline' }}>
          {() => <MapTab projectId={projectId} />}
        </Tabs.Screen>
        <Tabs.Screen name={ROUTES.projectList} options={{ title: 'List', icon: 'format-list-bulleted' }}>
          {() => <ListTab projectId={projectId} />}
        </Tabs.Screen>
      </Tabs.Navigator>
    </ProjectFrame>
  );
}

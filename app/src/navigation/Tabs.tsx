import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBarSpaceContext, useLayout } from '../components/page';
import type { NamedRoute } from './allRoutes';
import { Scene } from './Scene';
import { TabBar, useTabBarSpace } from './TabBar';

const Tab = createBottomTabNavigator();

export function Tabs({ routes }: { routes: NamedRoute[] }) {
  const { hasSidebar } = useLayout();
  return (
    <TabBarSpaceContext value={useTabBarSpace()}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        tabBar={(props) => !hasSidebar && <TabBar {...props} />}
      >
        {routes.map(({ name, screen }) => (
          <Tab.Screen key={name} name={name} component={screen} />
        ))}
      </Tab.Navigator>
    </TabBarSpaceContext>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components';
import { TabBarSpaceContext, useLayout } from '../components/page';
import type { NamedRoute } from './allRoutes';
import { TabBar, useTabBarSpace } from './TabBar';

const Tab = createBottomTabNavigator();

/** A browser keeps the other tabs under the open one, where the keyboard would still reach them. */
function WebScene({ children }: { children: ReactNode }) {
  return <View style={[styles.scene, !useIsFocused() && styles.behind]}>{children}</View>;
}

function sceneLayout({ children }: { children: ReactNode }) {
  const scene = <ErrorBoundary>{children}</ErrorBoundary>;
  return Platform.OS === 'web' ? <WebScene>{scene}</WebScene> : scene;
}

export function Tabs({ routes }: { routes: NamedRoute[] }) {
  const { hasSidebar } = useLayout();
  return (
    <TabBarSpaceContext value={useTabBarSpace()}>
      <Tab.Navigator
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        screenLayout={sceneLayout}
        tabBar={(props) => !hasSidebar && <TabBar {...props} />}
      >
        {routes.map(({ name, screen }) => (
          <Tab.Screen key={name} name={name} component={screen} />
        ))}
      </Tab.Navigator>
    </TabBarSpaceContext>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, behind: { visibility: 'hidden' } });

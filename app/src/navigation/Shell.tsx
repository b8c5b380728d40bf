import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SidebarWidthContext, useLayout } from '../components/page';
import { Sidebar, sidebarWidth } from './Sidebar';

/** Puts the sidebar beside the whole stack on a wide window. */
export function Shell({ state, children }: { state: NavigationState; children: ReactNode }) {
  const [collapsed, setCollapsed] = useState(false);
  const shown = useLayout().hasSidebar && state.routeNames.includes('Tabs');
  const trail = state.routes
    .map((route) => (route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : route.name))
    .reverse();

  return (
    <View style={styles.window}>
      {shown && <Sidebar trail={trail} collapsed={collapsed} onToggle={() => setCollapsed(!collapsed)} />}
      <SidebarWidthContext value={shown ? sidebarWidth(collapsed) : 0}>
        <View style={styles.page}>{children}</View>
      </SidebarWidthContext>
    </View>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, flexDirection: 'row' }, page: { flex: 1 } });

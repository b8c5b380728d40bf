import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type NavigationAction,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { partition } from 'es-toolkit';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion, useTheme } from '../theme';
import { dotted } from '../locales';
import { routesFor, type Viewer } from './allRoutes';
import { linkingFor } from './linking';
import { BadgesContext, OpenRoutesContext, type Badges } from './menu';
import type { StackParams } from './params';
import { Scene, sceneOptions } from './Scene';
import { Shell } from './Shell';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  return useMemo(() => {
    const { primary, card, border, page: background, heading: text } = colors;
    return {
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, primary, card, border, background, text },
    };
  }, [dark, colors]);
}

const Navigator = memo(function Navigator({ viewer }: { viewer: Viewer }) {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const still = useReducedMotion();
  const container = useNavigationContainerRef<StackParams>();
  const { routes, tabs, inner, linking } = useMemo(() => {
    const routes = routesFor(viewer);
    const [tabs, inner] = partition(routes, ({ tab }) => !!tab);
    return { routes, tabs, inner, linking: linkingFor(tabs, inner) };
  }, [viewer]);

  // The stack does not know the tabs by name, so a request for one from an inner screen ends up here.
  const openTab = ({ payload }: NavigationAction) => {
    const { name, params } = (payload ?? {}) as { name?: string; params?: object };
    if (tabs.some((tab) => tab.name === name))
      container.dispatch(StackActions.popTo('Tabs', { screen: name, params }));
    else if (name) console.error(`There is no screen named ${name} for ${viewer}`);
  };

  return (
    <OpenRoutesContext value={routes}>
      <NavigationContainer
        ref={container}
        theme={theme}
        linking={linking}
        documentTitle={{ formatter: (options) => dotted(options?.title, t('appName')) }}
        onUnhandledAction={openTab}
      >
        <Stack.Navigator
          screenOptions={{ ...sceneOptions, headerShown: false, animation: still ? 'none' : 'default' }}
          layout={({ state, children }) => <Shell state={state}>{children}</Shell>}
          screenLayout={({ navigation, children }) => (
            <Scene onLeave={tabs.length > 0 ? () => navigation.goBack() : undefined}>{children}</Scene>
          )}
        >
          {tabs.length > 0 && <Stack.Screen name="Tabs">{() => <Tabs routes={tabs} />}</Stack.Screen>}
          {inner.map(({ name, screen }) => (
            <Stack.Screen key={name} name={name} component={screen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </OpenRoutesContext>
  );
});

/** `badges` holds counts for menu entries, such as `{ Messages: 3 }`. */
export function Navigation({ access, badges }: { access: Viewer; badges?: Badges }) {
  return (
    <BadgesContext value={badges}>
      <Navigator key={access} viewer={access} />
    </BadgesContext>
  );
}

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, Icon, Text, Touchable, useLayout } from '../components';
import { makeStyles, nativeDriver, useReducedMotion, useTheme } from '../theme';
import { useMenu } from './menu';

const HEIGHT = 64;
const MARGIN = 12;
const PADDING = 8;
const MARKER = 32;
const MAX_WIDTH = 460;

const useLift = () => Math.max(useSafeAreaInsets().bottom + 4, MARGIN);

/** The height at the foot of the page that the bar covers. */
export function useTabBarSpace() {
  const lift = useLift();
  return useLayout().hasSidebar ? 0 : HEIGHT + lift;
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { page } = useTheme().colors;
  const bottom = useLift();
  const still = useReducedMotion();
  const width = Math.min(useLayout().pageWidth - 2 * MARGIN, MAX_WIDTH);
  const items = useMenu().filter(({ route }) => state.routeNames.includes(route));
  const current = state.routes[state.index]?.name;

  const slot = (width - 2 * PADDING) / items.length;
  const markerAt = PADDING + slot * (items.findIndex(({ route }) => route === current) + 0.5) - MARKER / 2;
  const [translateX] = useState(() => new Animated.Value(markerAt));
  useEffect(() => {
    if (still) translateX.setValue(markerAt);
    else
      Animated.spring(translateX, {
        toValue: markerAt,
        damping: 20,
        stiffness: 200,
        ...nativeDriver,
      }).start();
  }, [markerAt, still, translateX]);

  return (
    <>
      <LinearGradient
        colors={[`${page}00`, page]}
        locations={[0, 0.6]}
        style={[styles.fade, { height: bottom + HEIGHT + MARGIN }]}
      />
      <View role="navigation" aria-label={t('mainMenu')} style={[styles.bar, { bottom, width }]}>
        <Animated.View style={[styles.marker, { transform: [{ translateX }] }]} />
        <View role="tablist" style={styles.tabs}>
          {items.map(({ route, icon, restingIcon, label, spoken, count }) => {
            const active = route === current;
            const ink = active ? 'primary' : 'muted';
            return (
              <Touchable
                key={route}
                role="tab"
                aria-selected={active}
                aria-label={spoken}
                onPress={() => navigation.navigate(route)}
                style={styles.tab}
              >
                <View>
                  <Icon name={active ? icon : restingIcon} size={22} color={ink} />
                  <Badge count={count} style={styles.badge} />
                </View>
                <Text
                  variant="small"
                  weight={active ? 'bold' : 'regular'}
                  color={ink}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    height: HEIGHT,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    ...shadow.floating,
  },
  tabs: { flex: 1, flexDirection: 'row', paddingHorizontal: PADDING - 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 2,
    borderRadius: radius.xl,
  },
  marker: {
    position: 'absolute',
    left: -1,
    width: MARKER,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.primary,
  },
  badge: { position: 'absolute', top: -5, left: 14 },
}));

import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, Divider, Icon, IconButton, Row, Text, Touchable, Wordmark } from '../components';
import { makeStyles, useTheme } from '../theme';
import { MENU_GROUPS, useMenu, type MenuItem } from './menu';

export const sidebarWidth = (collapsed: boolean) => (collapsed ? 74 : 256);

interface SidebarProps {
  /** The names of the open screens, from the topmost down. */
  trail: string[];
  collapsed: boolean;
  onToggle: () => void;
  onOpen: (item: MenuItem) => void;
}

export function Sidebar({ trail, collapsed, onToggle, onOpen }: SidebarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sidebar } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const menu = useMenu();
  const current = trail.find((name) => menu.some(({ route }) => route === name));

  const entry = (item: MenuItem) => {
    const active = item.route === current;
    return (
      <Touchable
        key={item.route}
        role="link"
        aria-label={item.spoken}
        aria-current={active ? 'page' : undefined}
        onPress={() => onOpen(item)}
        style={[styles.item, active && styles.active]}
      >
        {active && <View style={styles.rail} />}
        <Icon name={active ? item.icon : item.restingIcon} color={active ? 'primary' : 'neutral'} />
        {!collapsed && (
          <Text
            weight={active ? 'bold' : 'regular'}
            color={active ? 'primary' : 'body'}
            numberOfLines={1}
            grow
          >
            {item.label}
          </Text>
        )}
        {collapsed ? !!item.count && <View style={styles.dot} /> : <Badge count={item.count} />}
      </Touchable>
    );
  };

  return (
    <LinearGradient
      role="navigation"
      aria-label={t('mainMenu')}
      colors={sidebar}
      style={[styles.sidebar, { width: sidebarWidth(collapsed), paddingTop: top, paddingBottom: bottom }]}
    >
      <Row justify="space-between" style={styles.brand}>
        {!collapsed && <Wordmark />}
        <IconButton
          icon={collapsed ? 'menu' : 'chevron-back'}
          variant="plain"
          tone="neutral"
          label={t(collapsed ? 'expandMenu' : 'collapseMenu')}
          onPress={onToggle}
        />
      </Row>
      <ScrollView contentContainerStyle={styles.groups} showsVerticalScrollIndicator={false}>
        {MENU_GROUPS.map((group) => {
          const items = menu.filter((item) => item.group === group);
          if (items.length === 0) return null;
          return (
            <View key={group}>
              <View style={styles.heading}>
                {collapsed ? <Divider /> : <Text variant="capital">{t(`menuGroups.${group}`)}</Text>}
              </View>
              {items.map(entry)}
            </View>
          );
        })}
      </ScrollView>
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space, touch }) => ({
  sidebar: { borderRightWidth: 1, borderColor: colors.border },
  brand: { height: 68, paddingHorizontal: 15 },
  groups: { paddingHorizontal: space.md, paddingBottom: space.md },
  heading: { paddingHorizontal: 14, paddingTop: space.sm, paddingBottom: 2 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch,
    paddingHorizontal: 14,
    borderRadius: radius.sm,
  },
  active: { backgroundColor: tones.primary.tint },
  rail: {
    position: 'absolute',
    left: 0,
    width: 3,
    height: 22,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 9,
    height: 9,
    borderRadius: 5,
    backgroundColor: tones.danger.accent,
  },
}));

import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider, IconButton, Row, Text, Wordmark } from '../components';
import { makeStyles, useTheme } from '../theme';
import { MENU_GROUPS, useCurrentEntry, useMenu } from './menu';
import { SidebarLink } from './SidebarLink';

export const sidebarWidth = (collapsed: boolean) => (collapsed ? 74 : 256);

interface SidebarProps {
  /** The names of the open screens, from the topmost down. */
  trail: string[];
  collapsed: boolean;
  onToggle: () => void;
}

export function Sidebar({ trail, collapsed, onToggle }: SidebarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sidebar } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const menu = useMenu();
  const current = useCurrentEntry(trail);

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
              {items.map((item) => (
                <SidebarLink
                  key={item.route}
                  item={item}
                  active={item.route === current}
                  collapsed={collapsed}
                />
              ))}
            </View>
          );
        })}
      </ScrollView>
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  sidebar: { borderRightWidth: 1, borderColor: colors.border },
  brand: { height: 68, paddingHorizontal: 15 },
  groups: { paddingHorizontal: space.md, paddingBottom: space.md },
  heading: { paddingHorizontal: 10, paddingTop: 6, paddingBottom: 4 },
}));

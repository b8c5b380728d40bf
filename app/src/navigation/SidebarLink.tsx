import { CommonActions, useLinkProps } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge, IconSquare, Text, Touchable } from '../components';
import { makeStyles } from '../theme';
import { addressOf } from './linking';
import type { MenuItem } from './menu';

export function SidebarLink({
  item,
  active,
  collapsed,
}: {
  item: MenuItem;
  active: boolean;
  collapsed: boolean;
}) {
  const styles = useStyles();
  const link = useLinkProps({
    href: addressOf(item.path),
    action: CommonActions.navigate(item.route, undefined, { pop: true }),
  });
  return (
    <Touchable
      {...link}
      aria-label={item.spoken}
      aria-current={active ? 'page' : undefined}
      style={[styles.link, active && styles.active]}
    >
      {active && <View style={styles.rail} />}
      <IconSquare icon={active ? item.icon : item.restingIcon} tone={item.tone} size={32} solid={active} />
      {!collapsed && (
        <Text weight={active ? 'bold' : 'regular'} color={active ? 'heading' : 'body'} numberOfLines={1} grow>
          {item.label}
        </Text>
      )}
      {collapsed ? !!item.count && <View style={styles.dot} /> : <Badge count={item.count} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones, shadow, space, touch }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch,
    paddingHorizontal: 9,
    borderRadius: 14,
  },
  active: { backgroundColor: colors.raised, ...shadow.card },
  rail: {
    position: 'absolute',
    left: -space.md,
    width: 4,
    height: 26,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
  dot: {
    position: 'absolute',
    top: 4,
    right: 6,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: tones.danger.accent,
  },
}));

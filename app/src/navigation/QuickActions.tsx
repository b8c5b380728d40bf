import { useNavigation } from '@react-navigation/native';
import { Badge, Card, Grid, IconSquare, Text } from '../components';
import { makeStyles } from '../theme';
import { useMenu } from './menu';

/** Tiles for whatever the tab bar has no room for. It draws no heading. */
export function QuickActions() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Grid columns={3} gap={10}>
      {useMenu()
        .filter(({ place }) => place === 'quick')
        .map(({ route, icon, tone, label, spoken, count }) => (
          <Card
            key={route}
            aria-label={spoken}
            onPress={() => navigation.navigate(route)}
            style={styles.tile}
          >
            <IconSquare icon={icon} tone={tone} size={42} />
            <Text variant="label" color="heading" align="center">
              {label}
            </Text>
            <Badge count={count} style={styles.badge} />
          </Card>
        ))}
    </Grid>
  );
}

const useStyles = makeStyles(({ space }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: 14,
  },
  badge: { position: 'absolute', top: space.sm, right: space.sm },
}));

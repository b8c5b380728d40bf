import type { Batch } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { IconSquare, Row, Text, Touchable } from '../../../../components';
import { useActor } from '../../../../hooks';
import { useStack } from '../../../../navigation';
import { makeStyles } from '../../../../theme';

const TEACHING = [
  { route: 'Tests', label: 'common:menu.Tests', icon: 'ribbon', tone: 'violet' },
  { route: 'Reports', label: 'common:menu.Reports', icon: 'document-text', tone: 'info' },
] as const;

const MANAGING = [
  { route: 'FeePlans', label: 'common:menu.FeePlans', icon: 'pricetags', tone: 'success' },
  { route: 'PromoteBatch', label: 'detail.promote', icon: 'trending-up', tone: 'warning' },
] as const;

export function BatchLinks({ batch }: { batch: Batch }) {
  const { t } = useTranslation(['classes', 'common']);
  const styles = useStyles();
  const stack = useStack();
  const manages = useActor().role === 'owner' && !batch.archived;
  return (
    <Row gap={0} align="flex-start" wrap>
      {[...TEACHING, ...(manages ? MANAGING : [])].map(({ route, label, icon, tone }) => (
        <Touchable
          key={route}
          onPress={() => stack.navigate(route, { batchId: batch.id })}
          style={styles.link}
        >
          <IconSquare icon={icon} tone={tone} size={36} />
          <Text variant="label">{t(label)}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  link: { flexGrow: 1, minWidth: '25%', alignItems: 'center', gap: space.xs, borderRadius: radius.sm },
}));

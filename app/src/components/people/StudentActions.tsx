import type { Student } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Text, type IconName } from '..';
import { useStack } from '../../navigation';
import { makeStyles, type Tone } from '../../theme';
import { useCall } from './useCall';

interface TileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  'aria-label'?: string;
  onPress: () => void;
}

function Tile({ icon, tone, label, ...button }: TileProps) {
  return (
    <Card {...button} style={useStyles().tile}>
      <Icon name={icon} size={22} color={tone} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Card>
  );
}

export function StudentActions({ student }: { student: Student }) {
  const { t } = useTranslation('people');
  const stack = useStack();
  const call = useCall();
  const studentId = student.id;
  return (
    <Row align="stretch">
      <Tile
        icon="call"
        tone="success"
        label={t('detail.actions.call')}
        onPress={() => call(student.parentPhone)}
      />
      {!student.archived && (
        <Tile
          icon="chatbubble-ellipses"
          tone="primary"
          label={t('detail.actions.message')}
          aria-label={t('detail.sendMessage')}
          onPress={() => stack.navigate('MessageStudent', { studentId })}
        />
      )}
      <Tile
        icon="document-text"
        tone="info"
        label={t('detail.actions.report')}
        aria-label={t('detail.report')}
        onPress={() => stack.navigate('Reports', { studentId })}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  tile: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 10, paddingHorizontal: space.xs },
}));

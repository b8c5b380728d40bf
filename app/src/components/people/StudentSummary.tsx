import {
  attendanceOf,
  attendancePercent,
  outstandingOf,
  summariseScores,
  testsOf,
  type Student,
} from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { Avatar, Hero, Row, Stack, Text } from '..';
import { useActor, type History } from '../../hooks';
import { useFormat } from '../../locales';
import { makeStyles } from '../../theme';
import { percentText } from '../reports/percent';

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Stack gap={0} role="group" aria-label={label} style={useStyles().figure}>
      <Text variant="heading" color="onSolid">
        {value}
      </Text>
      <Text variant="small" color="onSolidSoft">
        {label}
      </Text>
    </Stack>
  );
}

export function StudentSummary({ history, student }: { history: History; student: Student }) {
  const { t } = useTranslation('people');
  const format = useFormat();
  const styles = useStyles();
  const owner = useActor().role === 'owner';
  const { book, status, problem } = history;
  // Without older rows a percentage covers only what the phone holds. Open dues are always all there.
  const shown = (percent: number | null) => (status === 'loading' ? '…' : percentText(percent));
  const scores = summariseScores(testsOf(book, student.id), student.id);
  return (
    <Hero tone={student.archived ? 'neutral' : undefined}>
      <Row gap="md">
        <Stack style={styles.rim}>
          <Avatar name={student.name} size={56} />
        </Stack>
        <Stack gap={0} grow>
          <Text variant="title" color="onSolid">
            {student.name}
          </Text>
          <Text variant="caption" color="onSolidSoft">
            {t('detail.joined', { date: format.day(student.joinDate) })}
          </Text>
        </Stack>
      </Row>
      <Row wrap align="stretch">
        <Figure
          label={t(problem ? 'detail.recentAttendance' : 'detail.attendance')}
          value={shown(attendancePercent(attendanceOf(book, student.id)))}
        />
        <Figure
          label={t(problem ? 'detail.recentAverage' : 'detail.average')}
          value={shown(scores.percent)}
        />
        {owner && <Figure label={t('detail.owes')} value={format.money(outstandingOf(book, student.id))} />}
      </Row>
    </Hero>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  rim: { borderWidth: 2, borderRadius: radius.lg, borderColor: colors.onSolidSoft },
  figure: {
    flexGrow: 1,
    paddingVertical: space.sm,
    paddingHorizontal: 10,
    borderRadius: radius.md,
    backgroundColor: colors.shade,
  },
}));

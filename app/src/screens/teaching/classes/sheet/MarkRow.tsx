import { formatPhone, markAfterTap, type Mark, type SheetLine, type Student } from '@takhti/domain';
import { memo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Icon, Text, Touchable } from '../../../../components';
import { MARK_LOOK } from '../../../../components/classes/markLook';
import type { Taps } from '../../../../components/classes/sheetDraft';
import { haptics } from '../../../../services/haptics';
import { makeStyles, useTheme } from '../../../../theme';

interface MarkRowProps {
  line: SheetLine;
  mark: Mark | null;
  onPress?: () => void;
  onLongPress?: () => void;
}

const parentOf = ({ parentName, parentPhone }: Student) => parentName || formatPhone(parentPhone);

const Person = memo(function Person({ line: { student, sharesName } }: { line: SheetLine }) {
  const styles = useStyles();
  return (
    <>
      <Avatar name={student.name} size={40} />
      <View style={styles.name}>
        <Text variant="subheading">{student.name}</Text>
        {sharesName && <Text variant="caption">{parentOf(student)}</Text>}
      </View>
    </>
  );
});

/** Present rows stay quiet, so that the few absent and late ones stand out. */
export function MarkRow({ line, mark, ...press }: MarkRowProps) {
  const { t } = useTranslation('classes');
  const styles = useStyles();
  const { tone, icon } = MARK_LOOK[mark ?? 'none'];
  const colors = useTheme().tones[tone];
  const word = t(`mark.${mark ?? 'none'}`);
  const standsOut = mark === 'absent' || mark === 'late';
  const ink = standsOut ? 'onSolid' : tone;
  const Frame = press.onPress ? Touchable : View;
  const { student, sharesName } = line;
  return (
    <Frame
      {...(press.onPress && {
        ...press,
        'aria-label': `${student.name}${sharesName ? ` (${parentOf(student)})` : ''}, ${word}`,
      })}
      style={[styles.row, standsOut && { backgroundColor: colors.wash, borderColor: colors.accent }]}
    >
      <Person line={line} />
      <View style={[styles.mark, { backgroundColor: standsOut ? colors.solid : colors.tint }]}>
        <Icon name={icon} size={17} color={ink} />
        <Text variant="label" color={ink}>
          {word}
        </Text>
      </View>
    </Frame>
  );
}

export const TappableMarkRow = memo(function TappableMarkRow({
  line,
  taps,
}: {
  line: SheetLine;
  taps: Taps;
}) {
  const shown = () => taps.all()[line.student.id] ?? line.mark;
  return (
    <MarkRow
      line={line}
      mark={useSyncExternalStore(taps.subscribe, shown)}
      onPress={() => {
        haptics.tap();
        taps.set(line, markAfterTap(line, shown()));
      }}
      onLongPress={() => {
        haptics.longPress();
        taps.set(line, 'late');
      }}
    />
  );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: 18,
    borderWidth: 1,
    borderBottomWidth: 2.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
    // A long press in a browser would otherwise select the name.
    userSelect: 'none',
  },
  name: { flex: 1 },
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: 92,
    minHeight: 34,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
}));

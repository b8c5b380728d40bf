import { ABSENT_TEXT, type Id, type Student } from '@takhti/domain';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Avatar, Card, FieldError, Input, Row, Stack, Text } from '..';
import { fontFamily, makeStyles } from '../../theme';
import type { MarksCursor } from './useMarksCursor';

/** "a" or a dash, which number pads have, means absent. A digit typed after it takes its place. */
const tidy = (typed: string) => (/[a-]$/i.test(typed) ? ABSENT_TEXT : typed.replace(ABSENT_TEXT, ''));

interface MarksRowProps extends Pick<MarksCursor, 'attach' | 'onFocus' | 'advance'> {
  student: Student;
  text: string;
  error: string | undefined;
  maxMarks: number;
  active: boolean;
  onChange: (studentId: Id, text: string) => void;
}

export const MarksRow = memo(function MarksRow(props: MarksRowProps) {
  const { student, text, error, maxMarks, active, attach, onFocus, advance, onChange } = props;
  const { t } = useTranslation('people');
  const styles = useStyles();
  const { id, name } = student;
  const absent = text === ABSENT_TEXT;
  const ref = useCallback((input: TextInput | null) => attach(id, input), [attach, id]);
  return (
    <Card tone={absent ? 'danger' : active ? 'primary' : undefined} style={styles.card}>
      <Row gap="md">
        <Avatar name={name} size={38} />
        <Stack gap={0} grow>
          <Text weight="bold" color="heading" numberOfLines={2}>
            {name}
          </Text>
          {absent && (
            <Text variant="small" color="danger">
              {t('marks.absent')}
            </Text>
          )}
        </Stack>
        <Input
          // The list recycles rows, and a box that kept its focus would take another student's marks.
          key={id}
          ref={ref}
          aria-label={t('marks.of', { name })}
          inputMode="decimal"
          enterKeyHint="next"
          autoComplete="off"
          selectTextOnFocus
          blurOnSubmit={false}
          maxLength={8}
          suffix={`/${maxMarks}`}
          invalid={!!error}
          value={text}
          onChangeText={(typed) => onChange(id, tidy(typed))}
          onFocus={() => onFocus(id)}
          onSubmitEditing={() => advance(id)}
          frameStyle={styles.box}
          style={styles.digits}
        />
      </Row>
      {error && <FieldError message={error} />}
    </Card>
  );
});

const useStyles = makeStyles(({ space }) => ({
  card: { paddingVertical: space.sm, paddingLeft: space.md, paddingRight: space.sm, gap: space.xs },
  box: { width: 116 },
  digits: { textAlign: 'right', fontFamily: fontFamily('bold', 'latin') },
}));

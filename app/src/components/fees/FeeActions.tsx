import { countUnbilled, monthOf, type Book } from '@takhti/domain';
import { useMemo, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconSquare, Notice, Row, Text, Touchable, useToast, type IconName } from '..';
import { useSaveOrTell, useToday } from '../../hooks';
import { useStack } from '../../navigation';
import { makeStyles, type Tone } from '../../theme';

interface ShortcutProps {
  icon: IconName;
  tone: Tone;
  label: string;
  busy?: boolean;
  onPress(): unknown;
}

function Shortcut({ icon, tone, label, busy, onPress }: ShortcutProps) {
  const styles = useStyles();
  return (
    <Touchable aria-busy={busy} disabled={busy} onPress={() => onPress()} style={styles.shortcut}>
      {busy ? (
        <ActivityIndicator aria-hidden style={styles.loader} />
      ) : (
        <IconSquare icon={icon} tone={tone} />
      )}
      <Text variant="small" color="body" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

export function FeeActions({ book, onRemind }: { book: Book; onRemind(): unknown }) {
  const { t } = useTranslation('fees');
  const stack = useStack();
  const toast = useToast();
  const save = useSaveOrTell();
  const thisMonth = monthOf(useToday());
  const unbilled = useMemo(() => countUnbilled(book, thisMonth), [book, thisMonth]);
  const [busy, run] = useTransition();
  const generate = {
    label: t('generate.action'),
    busy,
    onPress: () =>
      run(async () => {
        if ((await save('dues.generate', {})).ok) toast.success(t('generate.done'));
      }),
  };
  return (
    <>
      <Row gap={0} align="flex-start">
        <Shortcut
          icon="receipt-outline"
          tone="success"
          label={t('register.title')}
          onPress={() => stack.navigate('Receipts')}
        />
        <Shortcut icon="notifications-outline" tone="warning" label={t('remindNow')} onPress={onRemind} />
        <Shortcut
          icon="pricetags-outline"
          tone="violet"
          label={t('plans.title')}
          onPress={() => stack.navigate('FeePlans')}
        />
        <Shortcut icon="refresh" tone="info" {...generate} />
      </Row>
      {unbilled > 0 && <Notice tone="warning" message={t('generate.waiting', { count: unbilled })} />}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  shortcut: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.xs },
  loader: { height: 40 },
}));

import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, Row, Stack, Text, type Action, type IconName } from '..';
import { useAttention, usePendingIds } from '../../hooks';
import { useShown } from '../../hooks/useShown';
import { useProblemText } from '../../locales';
import { useStack } from '../../navigation';
import type { State } from '../../store';
import { makeStyles, useTheme, type Tone } from '../../theme';
import { useManualSync } from './SyncButton';

/** Online, a save is synced within a blink, and a banner for that long would only jolt the page. */
const GRACE_MS = 2000;

const selectProblem = (state: State) => state.status.problem?.code;
const selectUnreadable = (state: State) => state.outbox.unreadable;

function useOverdue(waiting: boolean): boolean {
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setOverdue(true), GRACE_MS);
    return () => {
      clearTimeout(timer);
      setOverdue(false);
    };
  }, [waiting]);
  return waiting && overdue;
}

interface StripProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  action: Action;
}

function Strip({ tone, icon, title, detail, action }: StripProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Row role="status" style={[styles.strip, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={20} color={tone} />
      <Stack gap={0} grow style={styles.words}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" color={tone}>
            {detail}
          </Text>
        )}
      </Stack>
      <Button {...action} variant="ghost" tone={tone} small />
    </Row>
  );
}

export function SyncBanner() {
  const { t } = useTranslation('account');
  const problemText = useProblemText();
  const navigation = useStack();
  const reviewing = useRoute().name === 'NeedsAttention';
  const unsynced = usePendingIds().size;
  const refused = useAttention().items.length;
  const problem = useShown(selectProblem);
  const unreadable = useShown(selectUnreadable);
  const overdue = useOverdue(unsynced > 0);
  const { busy, sync } = useManualSync();

  const offline = problem === 'needsConnection';
  const action = { label: t('banner.sync'), busy, onPress: sync };
  const state = t(offline ? 'banner.offline' : 'banner.failing');
  const comfort = t(unsynced ? 'banner.keptOnPhone' : 'banner.keepWorking');
  return (
    <>
      {(!!problem || overdue) && (
        <Strip
          tone={unsynced ? 'warning' : 'neutral'}
          icon={problem ? 'cloud-offline-outline' : 'cloud-upload-outline'}
          title={unsynced ? t('banner.unsynced', { count: unsynced }) : state}
          detail={offline ? comfort : problem && problemText(problem)}
          action={action}
        />
      )}
      {unreadable && (
        <Strip tone="danger" icon="warning-outline" title={t('banner.unreadable')} action={action} />
      )}
      {refused > 0 && !reviewing && (
        <Strip
          tone="danger"
          icon="alert-circle-outline"
          title={t('banner.attention', { count: refused })}
          action={{ label: t('banner.review'), onPress: () => navigation.navigate('NeedsAttention') }}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  strip: { marginTop: space.sm, paddingLeft: space.md, borderRadius: radius.md },
  words: { paddingVertical: space.xs },
}));

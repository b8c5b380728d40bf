import { Text } from '@takhti/app/src/components';
import { useNow } from '@takhti/app/src/hooks';
import { selectMember } from '@takhti/app/src/store';
import { useClient } from '@takhti/app/src/store/device/ClientProvider';
import { makeStyles } from '@takhti/app/src/theme';
import { clockTimeOf, dayOf, formatDay, formatTime } from '@takhti/domain';
import { useEffect, useState } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useControls, watchControls } from './controlsStore';
import { DevSheet } from './DevSheet';

/** It lies under the app, never over it, so it hides no control. */
export function DevStrip() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { showStrip, clockOffsetMs, whatsAppInstalled } = useControls();
  const { store, clock, sync } = useClient();
  const now = useNow();
  const [open, setOpen] = useState(false);

  // The app would notice a moved clock by itself, but only within a minute.
  useEffect(
    () =>
      watchControls(() => {
        clock.tick();
        if (selectMember(store.getState())) void sync();
      }),
    [store, clock, sync],
  );

  if (!showStrip) return null;
  const words = [
    'Dev tools',
    clockOffsetMs !== 0 && `${formatDay(dayOf(now), 'en')}, ${formatTime(clockTimeOf(now))}`,
    !whatsAppInstalled && 'No WhatsApp',
  ];
  return (
    <>
      <Pressable
        role="button"
        style={[styles.strip, { paddingBottom: 5 + bottom }]}
        onPress={() => setOpen(true)}
      >
        <Text variant="small" color="neutral">
          {words.filter(Boolean).join(' · ')}
        </Text>
      </Pressable>
      {open && <DevSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  strip: { alignItems: 'center', paddingTop: 5, backgroundColor: tones.neutral.tint },
}));

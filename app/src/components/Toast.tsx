import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfigParams } from 'react-native-toast-message';
import { makeStyles, useReducedMotion, useTheme, type Tone } from '../theme';
import { Button, type Action } from './Button';
import { IconSquare } from './Icon';
import { IconButton } from './IconButton';
import { Stack } from './Layout';
import { toneIcon } from './Notice';
import { Text } from './Text';

interface ToastDetails {
  /** A second line. */
  message?: string;
  /** Such as Undo. The toast then stays longer. */
  action?: Action;
}

type ToastContent = ToastDetails & { title: string; tone: Tone };

const showIn = (tone: Tone) => (title: string, details?: ToastDetails) => {
  const props: ToastContent = { ...details, title, tone };
  ToastMessage.show({ type: 'card', props, visibilityTime: props.action || tone === 'danger' ? 8000 : 4000 });
  AccessibilityInfo.announceForAccessibility(title);
};

const toast = {
  success: showIn('success'),
  info: showIn('info'),
  error: showIn('danger'),
};

/** `toast.success('Saved', { action: { label: 'Undo', onPress } })` */
export const useToast = () => toast;

function ToastCard({ title, message, tone, action }: ToastContent) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const act = () => {
    ToastMessage.hide();
    action?.onPress();
  };
  return (
    <View role="alert" style={[styles.card, { borderColor: tones[tone].accent }]}>
      <View style={styles.words}>
        <IconSquare icon={toneIcon(tone)} tone={tone} size={36} solid />
        <Stack gap={0} grow>
          <Text variant="label" color="heading">
            {title}
          </Text>
          {!!message && <Text variant="caption">{message}</Text>}
        </Stack>
      </View>
      {action ? (
        <Button label={action.label} variant="secondary" small onPress={act} />
      ) : (
        <IconButton icon="close" variant="plain" tone="neutral" label={t('dismiss')} onPress={act} />
      )}
    </View>
  );
}

const config = {
  // A hidden toast is only moved off screen, where a keyboard or a screen reader would still reach it.
  card: ({ isVisible, props }: ToastConfigParams<ToastContent>) => isVisible && <ToastCard {...props} />,
};

const AT_ONCE = { type: 'timing', duration: 0 } as const;

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  const still = useReducedMotion();
  return <ToastMessage config={config} topOffset={top + 4} animationConfig={still ? AT_ONCE : undefined} />;
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '94%',
    maxWidth: 420,
    padding: 7,
    paddingLeft: 10,
    borderRadius: radius.lg,
    borderWidth: 1,
    backgroundColor: colors.raised,
    pointerEvents: 'box-none',
    ...shadow.floating,
  },
  // Back lies under the toast, and stays in reach.
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, pointerEvents: 'none' },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export const toneIcon = (tone: Tone) => TONE_ICONS[tone] ?? 'information-circle';

interface NoticeProps {
  message: string;
  title?: string;
  /** A `danger` notice is announced as an alert. */
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'info', icon, action, children }: NoticeProps) {
  const styles = useStyles();
  const colors = useTheme().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors.wash, borderColor: colors.tint }]}
    >
      <View style={styles.main}>
        <Icon name={icon ?? toneIcon(tone)} size={19} color={tone} />
        <Stack gap={2} grow>
          {!!title && (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={title ? 'body' : tone}>
            {message}
          </Text>
          {children}
        </Stack>
      </View>
      {action && <Button {...action} variant="secondary" tone={tone} small />}
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  main: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexBasis: 190, gap: 10, paddingVertical: 6 },
}));

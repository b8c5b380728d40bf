import type { ReactNode } from 'react';
import { makeStyles, type Tone } from '../theme';
import { Button, type Action } from './Button';
import { IconSquare, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** One sentence that says what to do next. */
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  /** Smaller, for one section of a screen. */
  compact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
  compact,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Stack align="center" gap={compact ? 'md' : 'lg'} style={[styles.frame, !compact && styles.roomy]}>
      <IconSquare icon={icon} tone={tone} size={compact ? 52 : 96} />
      <Stack gap="xs" style={styles.words}>
        <Text variant={compact ? 'subheading' : 'title'} align="center">
          {title}
        </Text>
        {!!message && (
          <Text variant={compact ? 'caption' : 'body'} color="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {(action || secondaryAction) && (
        <Stack gap="sm" style={!compact && styles.actions}>
          {action && <Button {...action} small={compact} variant={compact ? 'secondary' : 'primary'} />}
          {secondaryAction && <Button {...secondaryAction} small={compact} variant="ghost" />}
        </Stack>
      )}
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({
  frame: { padding: space.lg },
  roomy: { paddingVertical: space.xxl },
  words: { width: '100%', maxWidth: 380 },
  actions: { minWidth: 220, maxWidth: '100%' },
}));

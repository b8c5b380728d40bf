import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** An Avatar or an IconSquare. */
  leading?: ReactNode;
  /** A status or an amount, inside the row's press area. Without one, a pressable row shows a chevron. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the row's press area. */
  actions?: ReactNode;
  /** Shown under the subtitle, such as pills. */
  children?: ReactNode;
  /** Full width under the row and outside its press area. */
  footer?: ReactNode;
  stripe?: Tone;
  tone?: Tone;
  /** Greyed, as an archived or cancelled thing is. */
  muted?: boolean;
  /** No card of its own, for rows inside a flush Card or a Group. */
  plain?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** The spoken name, when the row's text is not enough. */
  label?: string;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, leading, trailing, actions, children, footer, muted, onPress, onLongPress } =
    props;
  const styles = useStyles();
  const Main = onPress ? Touchable : View;
  const content = (
    <>
      <View style={styles.row}>
        <Main style={styles.main} {...(onPress && { onPress, onLongPress, 'aria-label': props.label })}>
          {leading}
          <View style={styles.words}>
            <Text variant="subheading" color={muted ? 'muted' : 'heading'} numberOfLines={2}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
            {!!children && <View style={styles.extra}>{children}</View>}
          </View>
          {!!trailing && <View style={styles.trailing}>{trailing}</View>}
          {onPress && !trailing && !actions && <Icon name="chevron-forward" size={18} />}
        </Main>
        {!!actions && <View style={styles.actions}>{actions}</View>}
      </View>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
  if (props.plain) return <View>{content}</View>;
  return (
    <Card flush stripe={props.stripe} tone={muted ? 'neutral' : props.tone}>
      {content}
    </Card>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 64,
    paddingVertical: space.md,
    paddingHorizontal: 14,
    borderRadius: radius.lg,
    outlineOffset: -2,
  },
  words: { flex: 1, gap: 2 },
  extra: { gap: space.xs, paddingTop: space.xs },
  trailing: { alignItems: 'flex-end', gap: space.xs, maxWidth: '45%' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: space.md },
  footer: { gap: space.sm, paddingHorizontal: 14, paddingBottom: 14 },
}));

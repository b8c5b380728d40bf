import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { makeStyles, type Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import { IconSquare, type IconName } from './Icon';
import { Stack } from './Layout';
import { toneIcon } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface DialogWords {
  title: string;
  message?: string;
  /** `danger` also turns the confirming button red. */
  tone?: Tone;
  icon?: IconName;
  /** Null leaves the cancelling button out. */
  cancelLabel?: string | null;
}

export type DialogButton = Pick<ButtonProps, 'label' | 'variant' | 'icon' | 'tone'>;

export interface DialogProps extends DialogWords {
  buttons: readonly DialogButton[];
  /** Gets the place of the pressed button, or nothing on cancelling. */
  onAnswer: (index?: number) => void;
}

export function Dialog({
  title,
  message,
  tone = 'primary',
  icon,
  cancelLabel,
  buttons,
  onAnswer,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay label={title} place="centre" onClose={() => onAnswer()}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Stack align="center">
            <IconSquare icon={icon ?? toneIcon(tone)} tone={tone} size={58} />
            <Text role="heading" aria-level={2} variant="heading" align="center">
              {title}
            </Text>
            {!!message && <Text align="center">{message}</Text>}
          </Stack>
          <Stack gap="sm">
            {buttons.map((button, index) => (
              <Button
                key={button.label}
                variant={index ? 'secondary' : 'primary'}
                {...button}
                onPress={() => onAnswer(index)}
              />
            ))}
            {cancelLabel !== null && (
              <Button
                label={cancelLabel ?? t('cancel')}
                variant="ghost"
                tone="neutral"
                onPress={() => onAnswer()}
              />
            )}
          </Stack>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '88%',
    borderRadius: radius.hero,
    backgroundColor: colors.raised,
    ...shadow.modal,
  },
  content: { gap: 20, padding: space.xl, paddingBottom: space.lg },
}));

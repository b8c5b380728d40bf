import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme';
import { DialogOutlet, useDialog } from './DialogProvider';
import { FocusChain } from './forms/FocusChain';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Overlay } from './Overlay';
import { PageInsetsContext, useLayout } from './page';
import { Text } from './Text';

const INSETS = { paddingHorizontal: 20, paddingTop: 4, paddingBottom: 20 };

interface BottomSheetProps {
  /** Leave it out when the sheet is rendered only while open. */
  visible?: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Something typed would be lost, so closing asks first. */
  dirty?: boolean;
  /** Pass false when the child is a List; the sheet then takes its full height. */
  scroll?: boolean;
  /** Pinned under the title. */
  toolbar?: ReactNode;
  /** Pinned at the foot, such as the sheet's one button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** On a wide window it opens in the middle. */
export function BottomSheet(props: BottomSheetProps) {
  const { visible = true, title, subtitle, dirty, scroll = true, toolbar, footer, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { hasSidebar: centred } = useLayout();
  const { confirmDiscard } = useDialog();
  const onClose = async () => {
    if (!dirty || (await confirmDiscard())) props.onClose();
  };
  if (!visible) return null;
  return (
    <Overlay label={title} place={centred ? 'centre' : 'bottom'} onClose={onClose}>
      <View
        style={[styles.sheet, centred ? styles.centred : { paddingBottom: bottom }, !scroll && styles.tall]}
      >
        {!centred && <View style={styles.handle} />}
        <Row style={styles.head}>
          <Stack gap={0} grow>
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {!!subtitle && <Text variant="caption">{subtitle}</Text>}
          </Stack>
          <IconButton icon="close" variant="plain" tone="neutral" label={t('close')} onPress={onClose} />
        </Row>
        <PageInsetsContext value={INSETS}>
          <FocusChain>
            {!!toolbar && <View style={styles.toolbar}>{toolbar}</View>}
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[INSETS, styles.content]}
              >
                {children}
              </ScrollView>
            ) : (
              <Stack grow>{children}</Stack>
            )}
            {!!footer && <View style={styles.footer}>{footer}</View>}
          </FocusChain>
        </PageInsetsContext>
      </View>
      <DialogOutlet />
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  sheet: {
    width: '100%',
    maxHeight: '88%',
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.card,
    ...shadow.modal,
  },
  centred: { maxWidth: 520, paddingTop: space.sm, borderRadius: radius.hero },
  tall: { height: '85%' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  head: { paddingLeft: 20, paddingRight: space.sm, paddingVertical: space.sm },
  toolbar: { gap: space.sm, paddingHorizontal: 20, paddingBottom: space.sm },
  content: { gap: space.lg },
  footer: { gap: space.sm, paddingHorizontal: 20, paddingTop: space.sm, paddingBottom: space.lg },
}));

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Logo } from './Logo';
import { useLayout, usePageInsets } from './page';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** One or two IconButtons. */
  actions?: ReactNode;
  /** Shows the logo before the title, as on Home. */
  brand?: boolean;
  onBack?: () => void;
}

export function Header({ title, subtitle, actions, brand, onBack }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const { top } = useSafeAreaInsets();
  const { paddingHorizontal } = usePageInsets();
  const { hasSidebar } = useLayout();
  return (
    <View style={[hasSidebar ? styles.flat : styles.slab, { paddingTop: top }]}>
      <Row gap="md" style={[styles.row, { paddingHorizontal }]}>
        {onBack && <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />}
        {brand && !hasSidebar && <Logo size={44} />}
        <Stack gap={0} grow>
          <Text
            role="heading"
            aria-level={1}
            variant={onBack || brand ? 'heading' : 'title'}
            numberOfLines={1}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {!!actions && <Row>{actions}</Row>}
      </Row>
      {hasSidebar && (
        <LinearGradient
          colors={[theme.tones.primary.accent, theme.brand.wood, theme.colors.border]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.rule}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, space }) => ({
  slab: {
    backgroundColor: colors.header,
    borderBottomLeftRadius: 26,
    borderBottomRightRadius: 26,
    boxShadow: `0 2px 0 ${tones.primary.tint}`,
    zIndex: 1,
  },
  flat: { backgroundColor: colors.card },
  row: { minHeight: 66, paddingVertical: space.xs },
  rule: { height: 2 },
}));

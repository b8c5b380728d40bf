import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useMemo, type ReactNode } from 'react';
import { Platform, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../theme';
import { FocusChain } from './forms/FocusChain';
import { Header, type HeaderProps } from './Header';
import { AvoidKeyboard, FieldScrollView, RideKeyboard } from './keyboard';
import { PageInsetsContext, ScreenBannerContext, TabBarSpaceContext, useLayout } from './page';

const WIDTHS = { narrow: 520, form: 680, normal: 800, wide: 1160 };

export interface ScreenProps extends HeaderProps {
  /** Draws no header; the title still names the browser's tab. */
  bare?: boolean;
  /** Pass false when the child scrolls by itself, as a List does. The child then gets no padding. */
  scroll?: boolean;
  /** The content's greatest width: narrow 520, form 680, normal 800, wide 1160. */
  width?: keyof typeof WIDTHS;
  /** Pinned under the header, such as a search box and filters. */
  toolbar?: ReactNode;
  /** Pinned above the keyboard and the tab bar, such as Save. */
  footer?: ReactNode;
  /** Pull to refresh, on phones. */
  onRefresh?: () => void;
  refreshing?: boolean;
  children?: ReactNode;
}

/** The frame of every screen. Back appears by itself, and children stand 16 apart. */
export function Screen(props: ScreenProps) {
  const {
    bare,
    scroll = true,
    width = 'normal',
    toolbar,
    footer,
    onRefresh,
    refreshing,
    children,
    ...header
  } = props;
  const styles = useStyles();
  const { space } = useTheme();
  const safe = useSafeAreaInsets();
  const { pageWidth, hasSidebar } = useLayout();
  const navigation = useContext(NavigationContext);
  const banner = useContext(ScreenBannerContext);
  const tabBarSpace = useContext(TabBarSpaceContext);

  useEffect(() => {
    if (Platform.OS === 'web') navigation?.setOptions({ title: header.title });
  }, [navigation, header.title]);

  const paddingHorizontal = Math.max(
    hasSidebar ? space.xl : space.lg,
    safe.left,
    safe.right,
    (pageWidth - WIDTHS[width]) / 2,
  );
  const covered = tabBarSpace || safe.bottom;
  const paddingTop = toolbar ? space.xs : space.lg;
  const paddingBottom = space.xl + (footer ? 0 : covered);
  const insets = useMemo(
    () => ({ paddingHorizontal, paddingTop, paddingBottom }),
    [paddingHorizontal, paddingTop, paddingBottom],
  );
  const goBack = tabBarSpace === null && navigation?.canGoBack() ? () => navigation.goBack() : undefined;
  const pinned = !!footer && (
    <View
      style={[
        styles.footer,
        !tabBarSpace && styles.footerSlab,
        { paddingHorizontal, paddingBottom: covered + space.md },
      ]}
    >
      <View style={[styles.actions, hasSidebar && styles.wideActions]}>{footer}</View>
    </View>
  );

  return (
    <PageInsetsContext value={insets}>
      <FocusChain>
        <View role="main" style={[styles.page, bare && { paddingTop: safe.top }]}>
          {!bare && <Header {...header} onBack={header.onBack ?? goBack} />}
          <View style={{ paddingHorizontal }}>{banner}</View>
          {!!toolbar && <View style={[styles.toolbar, { paddingHorizontal }]}>{toolbar}</View>}
          {scroll ? (
            <>
              <FieldScrollView
                style={styles.fill}
                contentContainerStyle={[styles.content, insets]}
                keyboardShouldPersistTaps="handled"
                refreshControl={
                  onRefresh && <RefreshControl refreshing={!!refreshing} onRefresh={onRefresh} />
                }
              >
                {children}
              </FieldScrollView>
              {pinned && <RideKeyboard>{pinned}</RideKeyboard>}
            </>
          ) : (
            <AvoidKeyboard style={styles.fill}>
              <View style={styles.fill}>{children}</View>
              {pinned}
            </AvoidKeyboard>
          )}
        </View>
      </FocusChain>
    </PageInsetsContext>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg },
  toolbar: { gap: space.sm, paddingTop: space.md, paddingBottom: space.sm },
  footer: { paddingTop: space.md },
  actions: { gap: space.sm },
  wideActions: { alignSelf: 'flex-end', width: '100%', maxWidth: 464 },
  footerSlab: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
}));

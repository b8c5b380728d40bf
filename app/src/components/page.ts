import { createContext, useContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const SIDEBAR_FROM = 768;
const TWO_COLUMNS_FROM = 760;

/** How much of the window's width the sidebar takes. */
export const SidebarWidthContext = createContext(0);

/** On a tab's screen, the height that the floating tab bar covers; elsewhere null. */
export const TabBarSpaceContext = createContext<number | null>(null);

/** Shown under the header of every screen: `<ScreenBannerContext value={<Banner />}>`. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export const PageInsetsContext = createContext({ paddingHorizontal: 16, paddingTop: 16, paddingBottom: 24 });

/** The padding that centres a scrolling view's content and keeps it clear of the tab bar. */
export const usePageInsets = () => useContext(PageInsetsContext);

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const pageWidth = width - useContext(SidebarWidthContext);
  return {
    pageWidth,
    hasSidebar: width >= SIDEBAR_FROM,
    /** The page has room for two columns. */
    wide: pageWidth >= TWO_COLUMNS_FROM,
    largeText: fontScale > 1.3,
  };
}

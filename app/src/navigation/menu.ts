import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../components';
import type { Tone } from '../theme';
import type { RouteName } from './params';

export const MENU_GROUPS = ['teaching', 'money', 'parents', 'institute'] as const;

interface MenuEntry {
  route: RouteName;
  icon: IconName;
  tone: Tone;
  /** Its heading in the sidebar. */
  group: (typeof MENU_GROUPS)[number];
  /** Where a phone shows it: in the tab bar, or among Home's quick actions. */
  place: 'tab' | 'quick';
}

const MENU = [
  { route: 'Home', icon: 'home', tone: 'primary', group: 'teaching', place: 'tab' },
  { route: 'Batches', icon: 'albums', tone: 'primary', group: 'teaching', place: 'tab' },
  { route: 'Students', icon: 'people', tone: 'primary', group: 'teaching', place: 'tab' },
  { route: 'Tests', icon: 'ribbon', tone: 'violet', group: 'teaching', place: 'quick' },
  { route: 'Fees', icon: 'wallet', tone: 'success', group: 'money', place: 'tab' },
  { route: 'Messages', icon: 'chatbubbles', tone: 'warning', group: 'parents', place: 'tab' },
  { route: 'Compose', icon: 'megaphone', tone: 'warning', group: 'parents', place: 'quick' },
  { route: 'Reports', icon: 'document-text', tone: 'info', group: 'parents', place: 'quick' },
  { route: 'Analytics', icon: 'stats-chart', tone: 'danger', group: 'institute', place: 'quick' },
  { route: 'Receipts', icon: 'receipt', tone: 'success', group: 'money', place: 'quick' },
  { route: 'FeePlans', icon: 'pricetags', tone: 'success', group: 'money', place: 'quick' },
  { route: 'Import', icon: 'cloud-upload', tone: 'primary', group: 'institute', place: 'quick' },
  { route: 'Export', icon: 'download', tone: 'primary', group: 'institute', place: 'quick' },
  { route: 'Settings', icon: 'settings', tone: 'neutral', group: 'institute', place: 'quick' },
] as const satisfies MenuEntry[];

export type Badges = Partial<Record<RouteName, number>>;

export const OpenRoutesContext = createContext<readonly { name: RouteName; path: string }[]>([]);
export const BadgesContext = createContext<Badges | undefined>(undefined);

/** The entries that this viewer may open, with their words and counts. */
export function useMenu() {
  const { t } = useTranslation();
  const open = useContext(OpenRoutesContext);
  const badges = useContext(BadgesContext);
  return MENU.flatMap((entry) => {
    const path = open.find(({ name }) => name === entry.route)?.path;
    if (path === undefined) return [];
    const label = t(`menu.${entry.route}`);
    const count = badges?.[entry.route];
    const spoken = count ? t('menuWaiting', { label, count }) : label;
    return { ...entry, path, label, count, spoken, restingIcon: `${entry.icon}-outline` as const };
  });
}

/** The entry that the open screens were reached through. Failing that, students/… belongs to Students. */
export function useCurrentEntry(trail: string[]) {
  const menu = useMenu();
  const top = useContext(OpenRoutesContext).find(({ name }) => name === trail[0]);
  const through = trail.find((name) => name !== 'Home' && menu.some(({ route }) => route === name));
  return through ?? menu.find(({ path }) => top?.path.startsWith(`${path}/`))?.route ?? 'Home';
}

export type MenuItem = ReturnType<typeof useMenu>[number];

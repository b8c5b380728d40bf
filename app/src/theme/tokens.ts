import { Platform } from 'react-native';

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'violet' | 'neutral';

interface ToneColors {
  /** A fill that carries white text. */
  solid: string;
  /** The darker fill of a stat tile, and the end of a button's gradient. */
  deep: string;
  /** Bars, rings, stripes and chart lines. Never text. */
  accent: string;
  /** The fill of a pill or an icon square. */
  tint: string;
  /** A paler fill, for a whole row. */
  wash: string;
  /** Text and icons on the page, a card, the tint or the wash. */
  text: string;
}

const fills = {
  primary: { solid: '#4F46E5', deep: '#4338CA' },
  success: { solid: '#04825C', deep: '#166F52' },
  warning: { solid: '#B45309', deep: '#9B531C' },
  danger: { solid: '#D61C45', deep: '#9E2E3B' },
  info: { solid: '#2563EB', deep: '#3053C4' },
  violet: { solid: '#6D3FDB', deep: '#5033B3' },
  neutral: { solid: '#475569', deep: '#334155' },
};

const lightTones: Record<Tone, ToneColors> = {
  primary: { ...fills.primary, accent: '#6366F1', tint: '#E4E8FF', wash: '#EEF2FF', text: '#4338CA' },
  success: { ...fills.success, accent: '#059669', tint: '#D1FAE5', wash: '#ECFDF5', text: '#066B4E' },
  warning: { ...fills.warning, accent: '#D97706', tint: '#FEF3C7', wash: '#FFFBEB', text: '#92400E' },
  danger: { ...fills.danger, accent: '#E11D48', tint: '#FEE2E2', wash: '#FFF1F2', text: '#B01633' },
  info: { ...fills.info, accent: '#3B82F6', tint: '#DBEAFE', wash: '#EFF6FF', text: '#1D4ED8' },
  violet: { ...fills.violet, accent: '#8B5CF6', tint: '#EDE4FE', wash: '#F5F3FF', text: '#6126C9' },
  neutral: { ...fills.neutral, accent: '#8492A6', tint: '#E9EEF5', wash: '#F1F5F9', text: '#475569' },
};

const darkTones: Record<Tone, ToneColors> = {
  primary: { ...fills.primary, accent: '#818CF8', tint: '#272C55', wash: '#1C2140', text: '#A5B4FC' },
  success: { ...fills.success, accent: '#34D399', tint: '#143A36', wash: '#12272A', text: '#5EE0AE' },
  warning: { ...fills.warning, accent: '#FBBF24', tint: '#3B3020', wash: '#272220', text: '#FCCB4F' },
  danger: { ...fills.danger, accent: '#F87171', tint: '#432232', wash: '#2B1A29', text: '#FC9C9C' },
  info: { ...fills.info, accent: '#60A5FA', tint: '#1A3052', wash: '#15233D', text: '#93C5FD' },
  violet: { ...fills.violet, accent: '#A78BFA', tint: '#302753', wash: '#211E3E', text: '#C4B5FD' },
  neutral: { ...fills.neutral, accent: '#6B7A92', tint: '#253046', wash: '#1B2336', text: '#CBD5E1' },
};

const fixedColors = {
  /** Text and icons on a solid fill. */
  onSolid: '#FFFFFF',
  onSolidSoft: 'rgba(255,255,255,0.92)',
  /** A translucent shape on a solid fill. */
  sheen: 'rgba(255,255,255,0.07)',
  shade: 'rgba(0,0,0,0.2)',
  /** White and black in both themes, for QR codes and previews of printed pages. */
  paper: '#FFFFFF',
  ink: '#0F172A',
};

const lightColors = {
  ...fixedColors,
  primary: '#4F46E5',
  page: '#F8FAFC',
  card: '#FFFFFF',
  /** Whatever floats over cards: the tab bar, dialogs and toasts. */
  raised: '#FFFFFF',
  sunken: '#F1F5F9',
  header: '#F1EEFC',
  heading: '#0F172A',
  body: '#334155',
  muted: '#56637A',
  border: '#E2E8F0',
  /** The outline of an input or an unticked box. */
  outline: '#C3CDDB',
  scrim: 'rgba(15,23,42,0.45)',
};

const darkColors: typeof lightColors = {
  ...fixedColors,
  primary: '#929CFA',
  page: '#0B0F19',
  card: '#151B2B',
  raised: '#1C2438',
  sunken: '#101622',
  header: '#1C1630',
  heading: '#F1F5F9',
  body: '#E2E8F0',
  muted: '#9DABBF',
  border: '#232E43',
  outline: '#3A4760',
  scrim: 'rgba(2,4,10,0.66)',
};

type Gradient = readonly [string, string];

const shared = {
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { xs: 6, sm: 12, md: 16, lg: 20, xl: 24, hero: 28, pill: 999 },
  /** The least width and height of anything that can be tapped. */
  touch: 44,
  brand: {
    gradient: ['#4F46E5', '#2E2A85'] as Gradient,
    wood: '#F6C177',
    woodEdge: '#D9943F',
    ink: '#2E2A85',
  },
  // No red, amber or green, which would read as a status.
  avatars: ['#4F46E5', '#0E7490', '#7E22CE', '#1D4ED8', '#A21C8F', '#475A85', '#0369A1', '#5B3FB8'],
};

const shadows = (rgb: string, strength: number) => ({
  // A shadow under every row makes lists stutter on cheap Android phones; the card's edge is enough there.
  card: Platform.OS === 'android' ? {} : { boxShadow: `0 2px 8px rgba(${rgb},${0.04 * strength})` },
  floating: { boxShadow: `0 8px 24px rgba(${rgb},${0.13 * strength})` },
  modal: { boxShadow: `0 12px 40px rgba(${rgb},${0.2 * strength})` },
});

export const lightTheme = {
  ...shared,
  dark: false,
  colors: lightColors,
  tones: lightTones,
  shadow: shadows('15,23,42', 1),
  sidebar: ['#E8EEF8', '#F3F6FC'] as Gradient,
};

export type Theme = typeof lightTheme;
export type Space = keyof Theme['space'];

export const darkTheme: Theme = {
  ...shared,
  dark: true,
  colors: darkColors,
  tones: darkTones,
  shadow: shadows('0,0,0', 4),
  sidebar: ['#070B14', '#111827'],
};

/** A colour that text and icons may take. */
export type Ink = Tone | 'heading' | 'body' | 'muted' | 'onSolid' | 'onSolidSoft';

const isTone = (ink: Ink): ink is Tone => ink in fills;

export const inkColor = (theme: Theme, ink: Ink) => (isTone(ink) ? theme.tones[ink].text : theme.colors[ink]);

export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'neutral';

type Gradient = readonly [string, string];

const lightColors = {
  page: '#F8FAFC',
  /** Footers, sheets and the tab bar. */
  surface: '#FFFFFF',
  card: '#FFFFFF',
  /** The track of a segmented control, and the drawn map. */
  sunken: '#E8EDF4',
  rule: '#E2E8F0',
  border: '#CBD5E1',
  text: '#1E293B',
  muted: '#64748B',
  /** For icons and large type only: it is 3.98:1 against white. */
  brand: '#007BFF',
  link: '#006AE0',
  primary: '#006AE0',
  destructive: '#B91C1C',
  onPrimary: '#FFFFFF',
  star: '#D97706',
  scrim: 'rgba(15, 23, 42, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.08)',
  /** The same in both schemes: for QR codes, and behind photos. */
  black: '#000000',
  white: '#FFFFFF',
  clear: 'transparent',
};

export interface Theme {
  dark: boolean;
  colors: typeof lightColors;
  /** A status is `text` on its `tint`. */
  tones: Record<Tone, { text: string; tint: string }>;
  gradients: Record<'header' | 'icon' | 'wallet', Gradient>;
}

export const lightTheme: Theme = {
  dark: false,
  colors: lightColors,
  tones: {
    info: { text: '#0056B3', tint: '#EFF6FF' },
    success: { text: '#047857', tint: '#ECFDF5' },
    warning: { text: '#92400E', tint: '#FFFBEB' },
    danger: { text: '#B91C1C', tint: '#FEF2F2' },
    neutral: { text: '#475569', tint: '#F1F5F9' },
  },
  gradients: {
    header: ['#0056B3', '#0070EE'],
    icon: ['#007BFF', '#009BFF'],
    wallet: ['#006AE0', '#003D80'],
  },
};

export const darkTheme: Theme = {
  dark: true,
  colors: {
    ...lightColors,
    page: '#121212',
    surface: '#1E1E1E',
    card: '#242424',
    sunken: '#2A2E35',
    rule: '#333333',
    border: '#4B5260',
    text: '#F1F5F9',
    muted: '#A3AEBF',
    brand: '#66B2FF',
    link: '#66B2FF',
    destructive: '#C62828',
    star: '#FBBF24',
    scrim: 'rgba(0, 0, 0, 0.7)',
    shadow: 'rgba(0, 0, 0, 0.3)',
  },
  tones: {
    info: { text: '#8CC5FF', tint: '#172D47' },
    success: { text: '#6EE7B7', tint: '#12332A' },
    warning: { text: '#FCD34D', tint: '#3A2E12' },
    danger: { text: '#FCA5A5', tint: '#411C1C' },
    neutral: { text: '#CBD5E1', tint: '#32363E' },
  },
  gradients: { ...lightTheme.gradients, header: ['#003570', '#0056B3'] },
};

export type ColorName = keyof Theme['colors'] | Tone;

const isTone = (name: ColorName): name is Tone => name in lightTheme.tones;

export const colorOf = (theme: Theme, name: ColorName) =>
  isTone(name) ? theme.tones[name].text : theme.colors[name];

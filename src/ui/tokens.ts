export const lightColors = {
  background: '#F0F2ED',
  surface: '#FFFFFF',
  surfaceMuted: '#E7EBE4',
  textPrimary: '#17221D',
  textSecondary: '#55615A',
  divider: '#DADFD7',
  inputBorder: '#7B867E',
  primary: '#16483A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#16483A',
  onPrimaryContainer: '#FFFFFF',
  onPrimaryContainerSecondary: '#C4DDD1',
  accent: '#FFCB47',
  onAccent: '#231A02',
  success: '#17703F',
  successContainer: '#E0F2E5',
  error: '#B0341B',
  errorContainer: '#FBE9E4',
  warning: '#85520A',
  warningContainer: '#FDF0D3',
  inverseSurface: '#17221D',
  onInverseSurface: '#F0F2ED',
  chartMaterials: '#2F6F9F',
  chartLabor: '#8460B5',
  chartOther: '#C9772B',
  chartProfit: '#2E9460',
  ripple: '#7B867E40',
  scrim: '#0B120E80',
};

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string>;

export const darkColors: Palette = {
  background: '#111613',
  surface: '#1B221E',
  surfaceMuted: '#27302B',
  textPrimary: '#E9EEE9',
  textSecondary: '#A3AFA7',
  divider: '#2E3832',
  inputBorder: '#6F7B73',
  primary: '#8FD9B4',
  onPrimary: '#0D241B',
  primaryContainer: '#1A4335',
  onPrimaryContainer: '#FFFFFF',
  onPrimaryContainerSecondary: '#C4DDD1',
  accent: '#F5C542',
  onAccent: '#231A02',
  success: '#72D69C',
  successContainer: '#183525',
  error: '#FF9B80',
  errorContainer: '#3C221B',
  warning: '#F2C16B',
  warningContainer: '#392C12',
  inverseSurface: '#E9EEE9',
  onInverseSurface: '#111613',
  chartMaterials: '#74B2E0',
  chartLabor: '#B79BE0',
  chartOther: '#EBA55E',
  chartProfit: '#5CC48D',
  ripple: '#A3AFA740',
  scrim: '#000000A6',
};

export interface Tint {
  background: string;
  foreground: string;
}

/** Backgrounds for the initials of a record without a photo. */
export const lightTints: Tint[] = [
  { background: '#DFEEE6', foreground: '#1D6B43' },
  { background: '#DEE8F1', foreground: '#24567D' },
  { background: '#F5EADF', foreground: '#8A4F17' },
  { background: '#EAE5F3', foreground: '#62458E' },
];

export const darkTints: Tint[] = [
  { background: '#263C30', foreground: '#86D9AC' },
  { background: '#29393E', foreground: '#9AC8EA' },
  { background: '#3D372A', foreground: '#F0BD88' },
  { background: '#35353F', foreground: '#CBB7EA' },
];

export type Tone = 'neutral' | 'success' | 'warning' | 'error';

export const toneColorNames: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  field: 10,
  button: 12,
  card: 14,
  summaryCard: 20,
  sheet: 24,
  pill: 999,
} as const;

export const layout = {
  screenPadding: 16,
  rowPadding: 14,
  maxContentWidth: 640,
  minTouchSize: 48,
  fieldHeight: 50,
  controlHeight: 52,
  listItemHeight: 72,
  maxFontScale: 2,
} as const;

export const ANIMATION_DURATION_MS = 200;

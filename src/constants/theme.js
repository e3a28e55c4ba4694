import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { control: 12, card: 20, round: 999 };

export const MIN_TOUCH_SIZE = 44;

export const DISABLED_OPACITY = 0.45;

/** The bottom padding that keeps the end of a list clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

/** The largest text scale. iOS goes up to 3.6, at which one word of a title exceeds the window. */
export const MAX_FONT_SCALE = 2;

/** Titles stop growing at this size, so that their longest words stay on one line. */
export const MAX_SCALED_FONT_SIZE = 34;

/** The largest text scale for text inside a control of fixed size, such as a tab or a header. */
export const COMPACT_FONT_SCALE = 1.3;

export const FONTS = {
  title: 'Fraunces_600SemiBold',
  keepsake: 'Fraunces_400Regular_Italic',
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.title, fontSize: 40, lineHeight: 48 },
  titleLarge: { fontFamily: FONTS.title, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.title, fontSize: 24, lineHeight: 30 },
  titleSmall: { fontFamily: FONTS.title, fontSize: 20, lineHeight: 26 },
  keepsake: { fontFamily: FONTS.keepsake, fontSize: 18, lineHeight: 26 },
  keepsakeSmall: { fontFamily: FONTS.keepsake, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  bodySmall: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  labelMedium: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
};

const LIGHT_COLORS = {
  background: '#F8F9FF',
  backgroundTransparent: '#F8F9FF00',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F3F9',
  outline: '#E4E9F2',
  outlineStrong: '#848EA8',
  skeleton: '#E6E9F4',
  text: '#2E3A59',
  textSecondary: '#5B6580',
  primary: '#2368B8',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3EEFB',
  onPrimaryContainer: '#1D589C',
  accent: '#B8235F',
  onAccent: '#FFFFFF',
  accentContainer: '#FFE8EE',
  onAccentContainer: '#B8235F',
  note: '#5B4FC4',
  noteContainer: '#ECEBFC',
  onNoteContainer: '#5B4FC4',
  success: '#166534',
  successContainer: '#DCFCE7',
  onSuccessContainer: '#166534',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  onWarningContainer: '#92400E',
  error: '#B71C1C',
  onError: '#FFFFFF',
  errorContainer: '#FFEBEE',
  onErrorContainer: '#B71C1C',
  inverseSurface: '#2E3A59',
  inverseOnSurface: '#FFFFFF',
  inversePrimary: '#FFC2D4',
  backdrop: '#161B2E80',
  overlay: '#14172AB3',
  onOverlay: '#FFFFFF',
  mediaBackground: '#000000',
  paper: '#FFFDF7',
  paperEdge: '#EFE8D8',
  photoFrame: '#FFFFFF',
  tape: '#FFB6C1BF',
};

const DARK_COLORS = {
  background: '#14172A',
  backgroundTransparent: '#14172A00',
  surface: '#20253F',
  surfaceVariant: '#2B3150',
  outline: '#3F476E',
  outlineStrong: '#7881A3',
  skeleton: '#2B3150',
  text: '#EEF0FA',
  textSecondary: '#B0B8D2',
  primary: '#8DBBF5',
  onPrimary: '#0E2340',
  primaryContainer: '#213A5E',
  onPrimaryContainer: '#B4D3FA',
  accent: '#FF94B8',
  onAccent: '#3D0A20',
  accentContainer: '#4C2649',
  onAccentContainer: '#FFA9C6',
  note: '#BDB6FA',
  noteContainer: '#322F5E',
  onNoteContainer: '#C9C3FC',
  success: '#86DFA6',
  successContainer: '#1A3F31',
  onSuccessContainer: '#9BE8B7',
  warning: '#F5CB73',
  warningContainer: '#46371A',
  onWarningContainer: '#F8D78F',
  error: '#FF9E9E',
  onError: '#410B0B',
  errorContainer: '#4D222A',
  onErrorContainer: '#FFB3B3',
  inverseSurface: '#3C4468',
  inverseOnSurface: '#F5F6FD',
  inversePrimary: '#FFC2D4',
  backdrop: '#05060CB3',
  overlay: '#14172AB3',
  onOverlay: '#FFFFFF',
  mediaBackground: '#000000',
  paper: '#292838',
  paperEdge: '#1D1C2A',
  photoFrame: '#434560',
  tape: '#C9789499',
};

/** Colours of the logo and the illustrations. They are decorative and never carry text. */
const LIGHT_ART = {
  card: '#FFFFFF',
  shadow: '#2E3A5914',
  line: '#DFE3F0',
  berry: '#B8235F',
  rose: '#F08CA4',
  coral: '#FF9A9E',
  roseTint: '#FFE8EE',
  lilac: '#B7B2EF',
  lilacTint: '#ECEBFC',
  leaf: '#2E7D32',
  mint: '#7CC896',
  mintTint: '#DCFCE7',
  sky: '#8DB8EC',
  skyTint: '#E3EEFB',
  honey: '#F6C762',
  honeyTint: '#FEF3C7',
};

const DARK_ART = {
  card: '#414870',
  shadow: '#05060C40',
  line: '#636B96',
  berry: '#FF7FAB',
  rose: '#D9819B',
  coral: '#F29A9E',
  roseTint: '#43243B',
  lilac: '#A8A2E8',
  lilacTint: '#2B2952',
  leaf: '#6FC487',
  mint: '#6FBA8A',
  mintTint: '#1A3832',
  sky: '#7FAAE0',
  skyTint: '#1E3050',
  honey: '#E8BC5E',
  honeyTint: '#3A3226',
};

const buildTones = (colors) => ({
  primary: { foreground: colors.onPrimaryContainer, background: colors.primaryContainer },
  accent: { foreground: colors.onAccentContainer, background: colors.accentContainer },
  note: { foreground: colors.onNoteContainer, background: colors.noteContainer },
  success: { foreground: colors.onSuccessContainer, background: colors.successContainer },
  warning: { foreground: colors.onWarningContainer, background: colors.warningContainer },
  error: { foreground: colors.onErrorContainer, background: colors.errorContainer },
  neutral: { foreground: colors.textSecondary, background: colors.surfaceVariant },
});

const buildTheme = (paperTheme, { colors, ...tokens }) => ({
  ...paperTheme,
  ...tokens,
  fonts: configureFonts({ config: { fontFamily: FONTS.bold, fontWeight: 'normal' } }),
  colors: {
    ...paperTheme.colors,
    ...colors,
    onBackground: colors.text,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outlineVariant: colors.outline,
  },
  tones: buildTones(colors),
});

export const lightTheme = buildTheme(MD3LightTheme, {
  colors: LIGHT_COLORS,
  art: LIGHT_ART,
  gradient: ['#FFB6C1', '#E6E6FA', '#B5F2C4'],
  shadows: {
    card: { boxShadow: '0 2px 10px #2E3A5912' },
    raised: { boxShadow: '0 4px 16px #2E3A5924' },
    accent: { boxShadow: '0 4px 14px #B8235F59' },
  },
});

export const darkTheme = buildTheme(MD3DarkTheme, {
  colors: DARK_COLORS,
  art: DARK_ART,
  gradient: ['#55284A', '#2B2A58', '#17433C'],
  shadows: {
    // A shadow does not show on a dark background, so a faint ring marks the edge.
    card: { boxShadow: '0 0 0 1px #FFFFFF14' },
    raised: { boxShadow: '0 0 0 1px #FFFFFF14, 0 4px 16px #05060C66' },
    accent: { boxShadow: '0 4px 14px #05060C80' },
  },
});

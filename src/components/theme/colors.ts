export const NAVY = '#0E1A2B';
export const CHOCK_YELLOW = '#FFC629';
export const WHITE = '#FFFFFF';

export const lightColors = {
  background: '#F3F5F8',
  surface: WHITE,
  surfaceMuted: '#E9EDF2',
  surfaceSelected: WHITE,
  surfaceInverse: NAVY,
  border: '#DDE2EA',
  scrim: 'rgba(9, 17, 28, 0.5)',
  text: NAVY,
  textSecondary: '#566477',
  accent: CHOCK_YELLOW,
  onAccent: NAVY,
  link: '#0B5FD0',
  success: '#0B7545',
  successTint: '#E1F4EA',
  warning: '#8F5400',
  warningTint: '#FFF1D2',
  warningFill: '#F0A202',
  danger: '#BE2B23',
  dangerTint: '#FDE8E6',
  track: '#C81E8C',
  chartBar: NAVY,
  chartBarMuted: '#C5CEDB',
  runwayGrass: '#2C7A53',
  runwayHard: '#3D4A5C',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#09111C',
  surface: '#142031',
  surfaceMuted: '#1E2D42',
  surfaceSelected: '#33465F',
  surfaceInverse: '#1B2B43',
  border: '#27374E',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#F2F5F9',
  textSecondary: '#9AA9BD',
  accent: CHOCK_YELLOW,
  onAccent: NAVY,
  link: '#74B2FF',
  success: '#52D498',
  successTint: '#11342A',
  warning: '#FFC35C',
  warningTint: '#3A2C10',
  warningFill: '#FFC35C',
  danger: '#FF8B82',
  dangerTint: '#411C1C',
  track: '#FF62C0',
  chartBar: '#74B2FF',
  chartBarMuted: '#43566F',
  runwayGrass: '#2C7A53',
  runwayHard: '#5A6B82',
};

/** For content on `surfaceInverse`, in either theme. */
export const inverseColors: Colors = {
  ...darkColors,
  surface: '#2A384C',
  surfaceMuted: '#2A384C',
  border: '#33435A',
  text: WHITE,
  textSecondary: '#AAB7C9',
};

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};

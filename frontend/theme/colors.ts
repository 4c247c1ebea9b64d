export const lightColors = {
  background: '#FBF7EF',
  surface: '#FFFFFF',
  surfaceMuted: '#F4EDE0',
  /** A surface that sits on `surfaceMuted`, such as the selected segment. */
  surfaceRaised: '#FFFFFF',
  primarySoft: '#FDEBC4',
  primary: '#F5A915',
  primaryPressed: '#D98A08',
  onPrimary: '#241A12',
  accentText: '#A04A06',
  text: '#241A12',
  textMuted: '#6E6052',
  border: '#E9E0D0',
  /** Tracks of switches and empty bars. */
  track: '#DDD1BD',
  success: '#2F6F45',
  danger: '#B3372B',
  dangerSoft: '#FBE9E4',
  onDanger: '#FFFFFF',
  highlight: '#241A12',
  path: '#EE8F0B',
  pathOutline: '#FFFFFF',
  route: '#A89C8C',
  position: '#2F7CF0',
  positionHalo: 'rgba(47, 124, 240, 0.22)',
  mapBackground: '#EFE9DA',
  scrim: 'rgba(22, 17, 12, 0.5)',
  glassOutline: '#6E6052',
  glassTint: 'rgba(110, 96, 82, 0.1)',
  switchThumb: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#16110C',
  surface: '#241C15',
  surfaceMuted: '#32281E',
  surfaceRaised: '#54442F',
  primarySoft: '#43300F',
  accentText: '#F7B838',
  text: '#FBF3E4',
  textMuted: '#BBAB97',
  border: '#3A2F24',
  track: '#504233',
  success: '#7FC795',
  danger: '#F28B7D',
  dangerSoft: '#40211B',
  onDanger: '#241A12',
  highlight: '#32281E',
  pathOutline: '#16110C',
  route: '#7A6E60',
  mapBackground: '#1E1913',
  scrim: 'rgba(0, 0, 0, 0.65)',
  glassOutline: '#D9CBB6',
  glassTint: 'rgba(251, 243, 228, 0.1)',
};

/** The same in both themes. */
export const beerColors = {
  top: '#FFC83D',
  bottom: '#EE9110',
  foam: '#FFF6E0',
  shine: 'rgba(255, 255, 255, 0.42)',
  glow: '#5A3A12',
};

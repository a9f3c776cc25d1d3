export type ColorScheme = 'light' | 'dark';

/** Colours that do not depend on the colour scheme, such as those drawn over images. */
export const fixedColors = {
  stampBackground: '#F5EDDC',
  stampEdge: 'rgba(96, 72, 24, 0.28)',
  badgeBackground: '#FFFFFF',
  badgeText: '#000000',
  handle: '#FFFFFF',
  handleOutline: 'rgba(0, 0, 0, 0.35)',
  neutralGround: '#B9B9B9',
  spriteTile: '#CECECE',
  toastBackground: '#333333',
  toastText: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

/** Drawn over the live camera preview to approximate an effect. */
export const effectTints = { warm: 'rgba(255, 140, 20, 0.1)', faded: 'rgba(226, 226, 218, 0.22)', mono: '#808080' };

const lightColors = {
  background: '#FFFFFF',
  sheetBackground: '#FFFFFF',
  surface: 'rgba(0, 0, 0, 0.03)',
  control: 'rgba(0, 0, 0, 0.07)',
  border: 'rgba(0, 0, 0, 0.1)',
  text: '#000000',
  textSecondary: '#666666',
  destructive: '#DC3545',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const colorsByScheme: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: {
    background: '#000000',
    sheetBackground: '#161616',
    surface: 'rgba(255, 255, 255, 0.06)',
    control: 'rgba(255, 255, 255, 0.13)',
    border: 'rgba(255, 255, 255, 0.14)',
    text: '#FFFFFF',
    textSecondary: '#999999',
    destructive: '#FF453A',
  },
};

export const spacing = { xs: 4, sm: 8, gutter: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const sizes = {
  borderWidth: 1,
  touchTarget: 44,
  /** Less than the distance at which a scroll view starts to scroll, so a drag that uses it takes precedence. */
  dragThreshold: 2,
  buttonHeight: 52,
  headerHeight: 56,
  thumbnail: 52,
  maxActionWidth: 420,
  sidePaneWidth: 420,
  maxTextWidth: 640,
  maxGridWidth: 1132,
  minTabletWidth: 700,
} as const;

export const durations = { pressIn: 80, pressOut: 150, transition: 250 } as const;

export const springs = { drag: { damping: 18, stiffness: 250, mass: 1 } } as const;

export const shadows = { handle: '0 1px 4px rgba(0, 0, 0, 0.35)', raised: '0 6px 18px rgba(0, 0, 0, 0.16)' } as const;

export const opacities = { disabled: 0.35 } as const;

export function roundCorners(size: keyof typeof radius): { borderRadius: number; borderCurve: 'continuous' } {
  return { borderRadius: radius[size], borderCurve: 'continuous' };
}

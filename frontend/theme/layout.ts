export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 };

export const radii = { sm: 14, md: 16, lg: 20, xl: 28, pill: 999 };

export const shadows = {
  card: { boxShadow: '0 2px 10px rgba(36, 26, 18, 0.06)' },
  floating: { boxShadow: '0 2px 10px rgba(36, 26, 18, 0.14)' },
  panel: { boxShadow: '0 -4px 18px rgba(36, 26, 18, 0.1)' },
  glow: { boxShadow: '0 6px 16px rgba(238, 143, 11, 0.35)' },
};

export const TOUCH_TARGET = 44;

/** How far the centre tab button rises above the tab bar. */
export const TAB_BUTTON_OVERHANG = 16;

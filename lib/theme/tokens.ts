export const spacing = { none: 0, xxs: 2, xs: 6, sm: 12, md: 18, lg: 24, xl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = { small: 14, input: 18, card: 24, full: 999 } as const;

export const borderWidths = { thin: 1, thick: 2, accent: 3 } as const;

export const iconSizes = { sm: 16, md: 22, lg: 26, xl: 32 } as const;

export const sizes = {
  control: 56,
  minimumTarget: 48,
  /** Of a button that stands alone in the centre of a screen. */
  minimumActionWidth: 200,
  tile: 44,
  largeTile: 60,
  bar: 10,
  ring: 68,
  largeRing: 88,
  brandMark: 92,
  drawing: 132,
  chart: 190,
  /** Distance from the bottom safe area that clears the tab bar and a page footer. */
  toastBottomMargin: 92,
  /** Clears a footer button of two lines at 200% text. */
  narrowToastBottomMargin: 140,
  /** Content width limit on tablets. */
  maxContentWidth: 640,
  maxDialogWidth: 420,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

export const durationsMs = { short: 200, long: 900 } as const;

/** A `Modal` that fades in above the current screen and extends under Android's system bars. */
export const OVERLAY_MODAL_PROPS = {
  transparent: true,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  animationType: 'fade',
} as const;

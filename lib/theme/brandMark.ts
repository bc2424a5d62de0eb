/** Geometry of the mark in a 100 × 100 view box, shared by the app and the asset generator. */
export const brandMark = {
  cornerRadius: 28,
  dropPath: 'M50 16C58 28 75 42 75 60A25 25 0 0 1 25 60C25 42 42 28 50 16Z',
  veinPath: 'M50 87V46M50 69L63 57M50 60L40 51',
  veinWidth: 5,
} as const;

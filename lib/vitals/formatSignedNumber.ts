import { formatNumber } from '../input/parseNumber';

/** Returns `+0.4`, `−1.2`, or `0.0` for a value that rounds to zero. */
export function formatSignedNumber(value: number, decimalCount: number): string {
  const magnitude = formatNumber(Math.abs(value), decimalCount);
  if (Number(magnitude) === 0) return magnitude;
  return `${value < 0 ? '−' : '+'}${magnitude}`;
}

import type { ViewProps } from 'react-native';

/** Converts a 0–1 fraction to a whole percentage from 0 to 100. NaN (0 ÷ 0) gives 0. */
export function convertToPercent(progress: number): number {
  return Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
}

export function getProgressAccessibilityProps(label: string, percent: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { iconSizes } from '../../lib/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Decorative: the adjacent text or the enclosing control carries the accessible name. */
export function Icon({ name, size = 'md', color = 'brand' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={iconSizes[size]} color={colors[color]} aria-hidden />;
}

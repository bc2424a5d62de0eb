import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { borderWidths, radius, spacing, type SpacingName } from '../../lib/theme/tokens';

import { Touchable } from './Touchable';

interface SurfaceCardProps {
  /** Tints the card and removes its shadow. */
  tone?: Tone;
  gap?: SpacingName;
  padding?: SpacingName;
  onPress?: () => void;
  /** Makes the card one element for screen readers. Omit it when the card contains controls. */
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SurfaceCard({
  tone,
  gap = 'sm',
  padding = 'md',
  onPress,
  style,
  ...viewProps
}: SurfaceCardProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const cardStyle = [
    {
      borderRadius: radius.card,
      gap: spacing[gap],
      paddingHorizontal: spacing[padding],
      paddingVertical: spacing[padding],
    },
    tone
      ? { backgroundColor: colors[`${tone}Tint`] }
      : { backgroundColor: colors.card, boxShadow: `0 4px 14px ${colors.shadow}` },
    isLargeText && { borderWidth: borderWidths.thin, borderColor: colors[tone ?? 'divider'] },
    style,
  ];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View accessible={Boolean(viewProps['aria-label'])} style={cardStyle} {...viewProps} />;
}

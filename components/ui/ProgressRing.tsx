import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { sizes } from '../../lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { convertToPercent, getProgressAccessibilityProps } from './progress';
import { StyledText } from './StyledText';

const STROKE_WIDTH = 9;
const MAX_RING_SCALE = 1.5;

interface ProgressRingProps {
  /** Fraction from 0 to 1; other values are clamped. */
  progress: number;
  /** Accessible name. */
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Up to five characters in the centre. The ring grows with the font scale to fit them. */
  text?: string;
  size?: 'md' | 'lg';
}

export function ProgressRing({
  progress,
  label,
  tone = 'brand',
  icon,
  text,
  size = 'md',
}: ProgressRingProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const percent = convertToPercent(progress);
  const scale = text ? Math.min(Math.max(fontScale, 1), MAX_RING_SCALE) : 1;
  const diameter = (size === 'lg' ? sizes.largeRing : sizes.ring) * scale;
  return (
    <View
      {...getProgressAccessibilityProps(label, percent)}
      style={{ width: diameter, height: diameter }}
    >
      <CircularProgress
        size={diameter}
        width={STROKE_WIDTH}
        fill={percent}
        rotation={0}
        lineCap="round"
        tintColor={colors[tone]}
        backgroundColor={colors[`${tone}Tint`]}
      />
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        {icon && <Icon name={icon} color={tone} />}
        {text ? (
          <StyledText
            variant={size === 'lg' ? 'body' : 'caption'}
            isBold
            maxScale={MAX_RING_SCALE}
            numberOfLines={1}
            style={styles.digits}
          >
            {text}
          </StyledText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, sizes } from '../../lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { StyledText } from './StyledText';

interface IconTileProps {
  icon?: IconName;
  /** One or two characters, drawn in a circle instead of an icon. */
  text?: string;
  tone?: Tone;
  size?: 'md' | 'lg';
}

export function IconTile({ icon, text, tone = 'brand', size = 'md' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        styles[size],
        !icon && styles.round,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      {icon ? (
        <Icon name={icon} color={tone} size={size === 'lg' ? 'xl' : 'md'} />
      ) : (
        <StyledText isBold color={tone} maxScale={1.2} numberOfLines={1}>
          {text}
        </StyledText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  md: { width: sizes.tile, height: sizes.tile, borderRadius: radius.small },
  lg: { width: sizes.largeTile, height: sizes.largeTile, borderRadius: radius.input },
  round: { borderRadius: radius.full },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, spacing } from '../../lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { StyledText } from './StyledText';

export interface StatusBadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function StatusBadge({ label, icon, tone }: StatusBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size="sm" color={tone} />
      <StyledText variant="caption" isBold color={tone}>
        {label}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
});

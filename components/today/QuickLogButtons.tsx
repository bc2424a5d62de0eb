import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { borderWidths, radius, spacing } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { StyledText } from '../ui/StyledText';
import { Touchable } from '../ui/Touchable';

import type { LogTarget } from './logTargets';

export function QuickLogButtons({ targets }: { targets: LogTarget[] }): ReactElement {
  const { colors, isNarrow } = useTheme();
  const badgeColors = { backgroundColor: colors.brand, borderColor: colors.canvas };
  return (
    <View style={styles.grid}>
      {targets.map(({ label, icon, tone, route }) => (
        <Touchable
          key={label}
          aria-label={`Log ${label.toLowerCase()}`}
          onPress={() => router.push(route)}
          style={[styles.button, isNarrow && styles.halfWidth]}
        >
          <View>
            <IconTile icon={icon} tone={tone} size="lg" />
            <View style={[styles.badge, badgeColors]}>
              <Icon name="add" size="sm" color="onBrand" />
            </View>
          </View>
          <StyledText variant="caption" isBold color="textPrimary">
            {label}
          </StyledText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  button: { width: '25%', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  halfWidth: { width: '50%' },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    padding: spacing.xxs,
    borderWidth: borderWidths.thick,
    borderRadius: radius.full,
  },
});

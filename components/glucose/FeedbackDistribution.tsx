import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GlucoseFeedback } from '../../lib/api/generated';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, sizes } from '../../lib/theme/tokens';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

export function FeedbackDistribution({
  counts,
}: {
  counts: Record<GlucoseFeedback, number>;
}): ReactElement {
  const { colors } = useTheme();
  const groups = [
    { label: 'low', count: counts.severe_low + counts.low, color: colors.lowFill },
    { label: 'in range', count: counts.in_range, color: colors.inRangeFill },
    { label: 'high', count: counts.high + counts.very_high, color: colors.highFill },
  ];
  return (
    <Stack gap="xs" accessible>
      <Row gap="xxs">
        {groups
          .filter(({ count }) => count > 0)
          .map(({ label, count, color }) => (
            <View key={label} style={[styles.segment, { flex: count, backgroundColor: color }]} />
          ))}
      </Row>
      <Row wraps stacksWhenNarrow justify="between" gap="xs">
        {groups.map(({ label, count, color }) => (
          <Row key={label} gap="xs">
            <View style={[styles.segment, { backgroundColor: color }]} />
            <StyledText variant="caption">{`${count} ${label}`}</StyledText>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  segment: { height: sizes.bar, minWidth: sizes.bar, borderRadius: radius.full },
});

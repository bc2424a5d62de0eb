import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GlucoseFeedback } from '../../lib/api/generated';
import { FEEDBACK_FILLS } from '../../lib/glucose/glucoseChart';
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
  const feedbacks = (Object.keys(FEEDBACK_FILLS) as GlucoseFeedback[]).filter(
    (feedback) => counts[feedback] > 0,
  );
  const legend = [
    { feedback: 'low', text: `${counts.severe_low + counts.low} low` },
    { feedback: 'in_range', text: `${counts.in_range} in range` },
    { feedback: 'high', text: `${counts.high + counts.very_high} high` },
  ] as const;
  return (
    <Stack gap="xs" accessible>
      <Row gap="xxs">
        {feedbacks.map((feedback) => (
          <View
            key={feedback}
            style={[
              styles.segment,
              { flex: counts[feedback], backgroundColor: colors[FEEDBACK_FILLS[feedback]] },
            ]}
          />
        ))}
      </Row>
      <Row wraps stacksWhenNarrow justify="between" gap="xs">
        {legend.map(({ feedback, text }) => (
          <Row key={feedback} gap="xs">
            <View style={[styles.segment, { backgroundColor: colors[FEEDBACK_FILLS[feedback]] }]} />
            <StyledText variant="caption">{text}</StyledText>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  segment: { height: sizes.bar, minWidth: sizes.bar, borderRadius: radius.full },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GlucoseUnit } from '../../lib/api/generated';
import {
  getTargetMaximumMgdl,
  isLowGlucose,
  LOW_THRESHOLD_MGDL,
} from '../../lib/glucose/classifyGlucose';
import { GLUCOSE_CONTEXT_LABELS, type GlucoseReading } from '../../lib/glucose/glucoseReading';
import { formatGlucose, formatGlucoseValue } from '../../lib/glucose/glucoseUnits';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, sizes, spacing } from '../../lib/theme/tokens';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

const SCALE_MINIMUM_MGDL = 40;
const SCALE_MAXIMUM_MGDL = 320;
/** The segments have fixed shares of the width; each is linear within its own range. */
const LOW_END_PERCENT = 15;
const TARGET_END_PERCENT = 45;
const MARKER_SIZE = sizes.bar * 2;

function interpolatePercent(
  value: number,
  [start, end]: [number, number],
  [startPercent, endPercent]: [number, number],
): number {
  const fraction = Math.min(Math.max((value - start) / (end - start), 0), 1);
  return startPercent + fraction * (endPercent - startPercent);
}

function getMarkerPercent(valueMgdl: number, maximumMgdl: number): number {
  if (isLowGlucose(valueMgdl))
    return interpolatePercent(
      valueMgdl,
      [SCALE_MINIMUM_MGDL, LOW_THRESHOLD_MGDL],
      [3, LOW_END_PERCENT],
    );
  if (valueMgdl <= maximumMgdl)
    return interpolatePercent(
      valueMgdl,
      [LOW_THRESHOLD_MGDL, maximumMgdl],
      [LOW_END_PERCENT, TARGET_END_PERCENT],
    );
  return interpolatePercent(valueMgdl, [maximumMgdl, SCALE_MAXIMUM_MGDL], [TARGET_END_PERCENT, 97]);
}

/** Shows where a reading lies against the target range of its context. */
export function GlucoseScale({
  reading,
  unit,
}: {
  reading: GlucoseReading;
  unit: GlucoseUnit;
}): ReactElement {
  const { colors, fontScale } = useTheme();
  const maximumMgdl = getTargetMaximumMgdl(reading.context);
  const minimumText = formatGlucoseValue(LOW_THRESHOLD_MGDL, unit);
  const targetName =
    reading.context === 'random'
      ? 'Any-time target'
      : `${GLUCOSE_CONTEXT_LABELS[reading.context]} target`;
  const description = `${targetName}: ${minimumText} to ${formatGlucose(maximumMgdl, unit)}`;
  return (
    <Stack gap="xxs" accessible aria-label={description}>
      <Row gap="xxs" style={styles.track}>
        <View
          style={[styles.segment, { flex: LOW_END_PERCENT, backgroundColor: colors.lowFill }]}
        />
        <View
          style={[
            styles.segment,
            { flex: TARGET_END_PERCENT - LOW_END_PERCENT, backgroundColor: colors.inRangeFill },
          ]}
        />
        <View
          style={[
            styles.segment,
            { flex: 100 - TARGET_END_PERCENT, backgroundColor: colors.highFill },
          ]}
        />
        <View
          style={[
            styles.marker,
            {
              left: `${getMarkerPercent(reading.valueMgdl, maximumMgdl)}%`,
              borderColor: colors.textPrimary,
              backgroundColor: colors.card,
            },
          ]}
        />
      </Row>
      {fontScale > 1 ? (
        <StyledText variant="caption">{description}</StyledText>
      ) : (
        <View>
          <StyledText variant="caption" align="right">
            {targetName}
          </StyledText>
          <StyledText
            variant="caption"
            align="center"
            style={[styles.tick, { left: `${LOW_END_PERCENT}%` }]}
          >
            {minimumText}
          </StyledText>
          <StyledText
            variant="caption"
            align="center"
            style={[styles.tick, { left: `${TARGET_END_PERCENT}%` }]}
          >
            {formatGlucoseValue(maximumMgdl, unit)}
          </StyledText>
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { height: MARKER_SIZE },
  segment: { height: sizes.bar, borderRadius: radius.full },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.full,
    borderWidth: MARKER_SIZE / 4,
  },
  tick: { position: 'absolute', width: spacing.lg * 2, marginLeft: -spacing.lg },
});

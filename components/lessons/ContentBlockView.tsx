import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEmergencyNumber } from '../../lib/accounts/countries';
import { useProfile } from '../../lib/accounts/useAccount';
import type { ContentBlock } from '../../lib/api/generated';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { iconSizes, radius, spacing } from '../../lib/theme/tokens';
import { EmergencyCallButton } from '../ui/EmergencyCallButton';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

import { Diagram } from './artwork/Diagram';
import { ComparisonBars, FigureTiles, SwapTiles } from './ContentIllustrations';

/** Sets each marker in the line of text, so that a narrow layout loses no width to an indent. */
function InlineMarkerList({
  items,
  formatMarker,
}: {
  items: string[];
  formatMarker: (index: number) => string;
}): ReactElement {
  return (
    <Stack gap="md">
      {items.map((item, index) => (
        <StyledText key={item}>
          <StyledText isBold color="brand">{`${formatMarker(index)}\u00a0`}</StyledText>
          {item}
        </StyledText>
      ))}
    </Stack>
  );
}

function BulletList({ items }: { items: string[] }): ReactElement {
  const { isNarrow } = useTheme();
  if (isNarrow) return <InlineMarkerList items={items} formatMarker={() => '•'} />;
  return (
    <Stack>
      {items.map((item) => (
        <Row key={item} align="start">
          <View style={styles.bullet}>
            <Icon name="leaf" size="sm" />
          </View>
          <StyledText flex>{item}</StyledText>
        </Row>
      ))}
    </Stack>
  );
}

function StepList({ items }: { items: string[] }): ReactElement {
  const { colors, isNarrow } = useTheme();
  if (isNarrow) return <InlineMarkerList items={items} formatMarker={(index) => `${index + 1}.`} />;
  return (
    <Stack>
      {items.map((item, index) => (
        <Row key={item} align="start" accessible>
          <View style={[styles.stepNumber, { backgroundColor: colors.brand }]}>
            <StyledText variant="caption" isBold color="onBrand" maxScale={1.2}>
              {index + 1}
            </StyledText>
          </View>
          <StyledText flex>{item}</StyledText>
        </Row>
      ))}
    </Stack>
  );
}

/** Reference text, so it is not announced as an alert as a `danger` notice would be. */
function EmergencyBlock({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack style={[styles.emergency, { backgroundColor: colors.dangerTint }]}>
      <Row gap="xs">
        <Icon name="alert-circle" color="danger" />
        <StyledText isBold color="danger">
          When to call
        </StyledText>
      </Row>
      <StyledText>{message}</StyledText>
      <EmergencyCallButton variant="danger" emergencyNumber={getEmergencyNumber(useProfile())} />
    </Stack>
  );
}

export function ContentBlockView({ block }: { block: ContentBlock }): ReactElement | null {
  if (block.text) return <StyledText>{block.text}</StyledText>;
  if (block.bullets) return <BulletList items={block.bullets} />;
  if (block.steps) return <StepList items={block.steps} />;
  if (block.warning) return <Notice tone="warning" title="Stay safe" message={block.warning} />;
  if (block.emergency) return <EmergencyBlock message={block.emergency} />;
  if (block.figures) return <FigureTiles figures={block.figures} />;
  if (block.swaps) return <SwapTiles swaps={block.swaps} />;
  if (block.bars && block.unit) return <ComparisonBars bars={block.bars} unit={block.unit} />;
  if (block.diagram && block.legend) return <Diagram name={block.diagram} legend={block.legend} />;
  return null;
}

const styles = StyleSheet.create({
  bullet: { paddingTop: 2 * spacing.xxs },
  stepNumber: {
    width: iconSizes.lg,
    height: iconSizes.lg,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emergency: { borderRadius: radius.input, padding: spacing.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Text as SvgText } from 'react-native-svg';

import type { DiagramName } from '../../../lib/api/generated';
import { useTheme } from '../../../lib/theme/ThemeProvider';
import { iconSizes, radius } from '../../../lib/theme/tokens';
import { fontFamilies } from '../../../lib/theme/typography';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { StyledText } from '../../ui/StyledText';

import { BEHAVIOUR_DIAGRAMS } from './behaviourDiagrams';
import type { DiagramDefinition } from './diagramDefinition';
import { GRAPH_DIAGRAMS } from './graphDiagrams';
import { INSTRUCTION_DIAGRAMS } from './instructionDiagrams';

const DIAGRAM_DEFINITIONS: Record<DiagramName, DiagramDefinition> = {
  ...BEHAVIOUR_DIAGRAMS,
  ...GRAPH_DIAGRAMS,
  ...INSTRUCTION_DIAGRAMS,
};

interface DiagramProps {
  name: DiagramName;
  /** Also the text alternative of the picture. */
  legend: string[];
}

export function Diagram({ name, legend }: DiagramProps): ReactElement | null {
  const { colors } = useTheme();
  // A newer server can name a diagram that this version of the app does not have.
  const definition = DIAGRAM_DEFINITIONS[name] as DiagramDefinition | undefined;
  if (!definition) return null;
  const { markers, renderShapes } = definition;
  return (
    <Stack accessible role="img" aria-label={`Picture. ${legend.join('. ')}.`} gap="xs">
      <View style={styles.picture}>
        <Svg width="100%" height="100%" viewBox="0 0 300 150">
          <G fill="none" strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
            {renderShapes(colors)}
          </G>
          {markers.map(({ tone, x, y }, index) => (
            <G key={index}>
              <Circle cx={x} cy={y} r={13} fill={colors[tone]} />
              <SvgText
                x={x}
                y={y + 6}
                fill={colors.card}
                fontFamily={fontFamilies.bold}
                fontSize={17}
                textAnchor="middle"
              >
                {index + 1}
              </SvgText>
            </G>
          ))}
        </Svg>
      </View>
      {markers.map(({ tone }, index) => (
        <Row key={index}>
          <View style={[styles.marker, { backgroundColor: colors[tone] }]}>
            <StyledText variant="caption" isBold color="card" maxScale={1}>
              {index + 1}
            </StyledText>
          </View>
          <StyledText flex variant="caption" color="textPrimary">
            {legend[index]}
          </StyledText>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 2 },
  marker: {
    width: iconSizes.lg,
    height: iconSizes.lg,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import type { ReactElement } from 'react';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

export function NumberedSteps({ steps }: { steps: string[] }): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <SurfaceCard gap="md">
      {steps.map((step, index) => (
        <Row key={step} stacksWhenNarrow align="start" accessible>
          <IconTile text={String(index + 1)} tone="food" />
          <StyledText flex={!isNarrow}>{step}</StyledText>
        </Row>
      ))}
    </SurfaceCard>
  );
}

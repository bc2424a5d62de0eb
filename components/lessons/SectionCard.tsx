import type { ReactElement } from 'react';

import type { ContentSection } from '../../lib/api/generated';
import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { ContentBlockView } from './ContentBlockView';

interface SectionCardProps extends Pick<ContentSection, 'heading' | 'icon' | 'blocks'> {
  tone?: Tone;
}

export function SectionCard({ heading, icon, blocks, tone }: SectionCardProps): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <SurfaceCard gap="md">
      <Row>
        {!isNarrow && <IconTile icon={icon as IconName} tone={tone} />}
        <StyledText flex variant="subtitle" role="heading">
          {heading}
        </StyledText>
      </Row>
      {blocks.map((block, index) => (
        <ContentBlockView key={index} block={block} />
      ))}
    </SurfaceCard>
  );
}

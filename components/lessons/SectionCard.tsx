import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ContentSection } from '../../lib/api/generated';
import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { spacing } from '../../lib/theme/tokens';
import { Divider } from '../ui/Divider';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { ContentBlockView } from './ContentBlockView';

interface SectionCardProps extends Pick<ContentSection, 'heading' | 'icon' | 'blocks'> {
  tone?: Tone;
}

export function SectionCard({ heading, icon, blocks, tone }: SectionCardProps): ReactElement {
  const { isNarrow } = useTheme();
  const content = (
    <>
      <Row>
        {!isNarrow && <IconTile icon={icon as IconName} tone={tone} />}
        <StyledText flex variant="subtitle" role="heading">
          {heading}
        </StyledText>
      </Row>
      {blocks.map((block, index) => (
        <ContentBlockView key={index} block={block} />
      ))}
    </>
  );
  if (!isNarrow) return <SurfaceCard gap="md">{content}</SurfaceCard>;
  // A card's padding would leave about two words a line.
  return (
    <Stack gap="md" style={styles.flatSection}>
      {content}
      <Divider />
    </Stack>
  );
}

const styles = StyleSheet.create({ flatSection: { paddingTop: spacing.xs } });

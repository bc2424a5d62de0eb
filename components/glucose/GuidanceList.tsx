import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { GuidanceMessage } from '../../lib/glucose/guidanceText';
import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { spacing } from '../../lib/theme/tokens';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

export interface GuidanceItem extends GuidanceMessage {
  /** An item without an icon is numbered. */
  icon?: IconName;
  tone?: Tone;
}

/** Unlike `ListItem`, a row aligns its tile with the first line, because its text is a paragraph. */
export function GuidanceList({ items }: { items: readonly GuidanceItem[] }): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <ListCard>
      {items.map(({ title, text, icon, tone = 'low' }, index) => (
        <Row key={title} align="start" style={styles.row}>
          {!isNarrow && <IconTile icon={icon} text={String(index + 1)} tone={tone} />}
          <Stack flex gap="none">
            <StyledText isBold>{isNarrow && !icon ? `${index + 1}. ${title}` : title}</StyledText>
            <StyledText>{text}</StyledText>
          </Stack>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });

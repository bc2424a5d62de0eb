import type { ReactElement } from 'react';

import type { GuidanceMessage } from '../../lib/glucose/guidanceText';
import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { StyledText } from '../ui/StyledText';

export interface GuidanceItem extends GuidanceMessage {
  /** An item without an icon is numbered. */
  icon?: IconName;
  tone?: Tone;
}

export function GuidanceList({ items }: { items: readonly GuidanceItem[] }): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <ListCard>
      {items.map(({ title, text, icon, tone = 'low' }, index) => (
        <ListItem
          key={title}
          title={isNarrow && !icon ? `${index + 1}. ${title}` : title}
          subtitle={<StyledText color="textSecondary">{text}</StyledText>}
          leading={!isNarrow && <IconTile icon={icon} text={String(index + 1)} tone={tone} />}
        />
      ))}
    </ListCard>
  );
}

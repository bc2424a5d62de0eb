import type { ReactElement } from 'react';

import type { ColorName } from '../../lib/theme/palettes';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { StyledText } from '../ui/StyledText';

const MAX_TEXT_SCALE = 1.4;

interface MessageCardTitleProps {
  icon: IconName;
  color: ColorName;
  title: string;
}

export function MessageCardTitle({ icon, color, title }: MessageCardTitleProps): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} size="sm" color={color} />
      <StyledText flex variant="overline" color={color} maxScale={MAX_TEXT_SCALE}>
        {title}
      </StyledText>
    </Row>
  );
}

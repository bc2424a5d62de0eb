import type { ReactElement, ReactNode } from 'react';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import type { StatusBadgeProps } from '../ui/StatusBadge';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';
import { useAnnouncement } from '../ui/useAnnouncement';

interface FeedbackBannerProps extends Pick<StatusBadgeProps, 'icon' | 'tone'> {
  headline: string;
  children: ReactNode;
}

export function FeedbackBanner({
  icon,
  tone,
  headline,
  children,
}: FeedbackBannerProps): ReactElement {
  const { isNarrow } = useTheme();
  useAnnouncement(headline);
  return (
    <SurfaceCard tone={tone} gap="xxs">
      <Row stacksWhenNarrow gap={isNarrow ? 'none' : 'xs'}>
        <Icon name={icon} size="lg" color={tone} />
        <StyledText flex={!isNarrow} variant="subtitle" role="heading" color={tone}>
          {headline}
        </StyledText>
      </Row>
      {children}
    </SurfaceCard>
  );
}

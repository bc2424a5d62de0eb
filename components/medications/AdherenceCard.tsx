import type { ReactElement, ReactNode } from 'react';

import type { Adherence } from '../../lib/medications/adherence';
import { ProgressRing } from '../ui/ProgressRing';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';
import { useTheme } from '../../lib/theme/ThemeProvider';

interface AdherenceCardProps {
  adherence: Adherence;
  dayCount: number;
  children?: ReactNode;
}

export function AdherenceCard({ adherence, dayCount, children }: AdherenceCardProps): ReactElement {
  const { isNarrow } = useTheme();
  const { takenCount, totalCount, percent } = adherence;
  const hasDoses = percent !== null;
  return (
    <SurfaceCard>
      <Row stacksWhenNarrow>
        <ProgressRing
          size="lg"
          tone="medication"
          label="Scheduled doses taken"
          progress={(percent ?? 0) / 100}
          {...(hasDoses ? { text: `${percent}%` } : { icon: 'medkit' })}
        />
        <Stack flex={!isNarrow} gap="none">
          <StyledText isBold>
            {hasDoses
              ? `${takenCount} of ${totalCount} ${totalCount === 1 ? 'dose' : 'doses'} taken`
              : 'No doses to count yet'}
          </StyledText>
          <StyledText variant="caption">{`In the last ${dayCount} days, self-reported`}</StyledText>
        </Stack>
      </Row>
      {children}
    </SurfaceCard>
  );
}

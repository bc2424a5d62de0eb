import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tip, TipKind } from '../../lib/api/generated';
import { useDailyTip } from '../../lib/lessons/useLessons';
import { spacing } from '../../lib/theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { openContentLink } from './openContentLink';

const LINK_LABELS: Record<TipKind, string> = {
  tip: 'Take a look',
  nudge: 'Take me there',
  tutorial: 'Show me how',
};

function TipLink({ tip: { link, kind } }: { tip: Tip }): ReactElement | null {
  if (!link) return null;
  return (
    <Row style={styles.link}>
      <ActionButton
        variant="text"
        isCompact
        label={LINK_LABELS[kind]}
        onPress={() => openContentLink(link)}
      />
    </Row>
  );
}

export function DailyTipCard(): ReactElement {
  const { tip, isLoading } = useDailyTip();
  if (isLoading) return <Skeleton count={1} />;
  return (
    <SurfaceCard tone="activity" gap="xs">
      <Row gap="xs">
        <Icon name="bulb" size="sm" color="activity" />
        <StyledText variant="overline" role="heading" color="activity">
          Daily tip
        </StyledText>
      </Row>
      <StyledText>
        {tip?.text ?? 'Your daily tips will appear here once we can download them.'}
      </StyledText>
      {tip && <TipLink tip={tip} />}
    </SurfaceCard>
  );
}

// The button's touch target already provides the space below its label.
const styles = StyleSheet.create({ link: { marginBottom: -spacing.sm } });

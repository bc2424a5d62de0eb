import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { WeightUnit } from '../../lib/api/generated';
import { useTheme } from '../../lib/theme/ThemeProvider';
import type { WeightMilestone } from '../../lib/vitals/weightGoal';
import { formatWeight, formatWeightValue } from '../../lib/vitals/weightUnits';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

interface WeightMilestonesProps {
  milestones: WeightMilestone[];
  unit: WeightUnit;
}

export function WeightMilestones({ milestones, unit }: WeightMilestonesProps): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <Row wraps justify="around">
      {milestones.map(({ lossPercent, weightKg, isGoal, isReached }) => {
        const name = isGoal ? 'Goal' : `−${lossPercent}%`;
        const pendingIcon = isGoal ? 'flag-outline' : 'ellipse-outline';
        return (
          <Stack
            key={name}
            accessible
            role="img"
            aria-label={`${isGoal ? 'Goal' : `${lossPercent}% milestone`}, ${formatWeight(weightKg, unit)}, ${isReached ? 'reached' : 'still ahead'}`}
            align="center"
            gap="none"
            style={isNarrow && styles.twoColumns}
          >
            <Icon
              name={isReached ? 'checkmark-circle' : pendingIcon}
              size="lg"
              color={isReached ? 'weight' : 'outline'}
            />
            <StyledText variant="caption" isBold color="textPrimary">
              {name}
            </StyledText>
            <StyledText variant="caption">{formatWeightValue(weightKg, unit)}</StyledText>
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  twoColumns: { width: '45%' },
});

import type { ReactElement } from 'react';

import type { FoodLogRecord } from '../../lib/nutrition/foodLogs';
import { formatGrams } from '../../lib/nutrition/formatFood';
import { sumFoodLogs } from '../../lib/nutrition/totals';
import type { IconName } from '../ui/Icon';
import { ListItem } from '../ui/ListItem';
import { StyledText } from '../ui/StyledText';

import { CarbAmount } from './CarbAmount';

interface LoggedMealRowProps {
  title: string;
  icon: IconName;
  logs: FoodLogRecord[];
  onPress: () => void;
}

/** One meal's foods on a line, with their carbs. */
export function LoggedMealRow({ title, icon, logs, onPress }: LoggedMealRowProps): ReactElement {
  const names = logs.map((log) => log.name).join(' · ');
  const { carbsG } = sumFoodLogs(logs);
  return (
    <ListItem
      title={title}
      icon={icon}
      tone="food"
      aria-label={`${title}, ${formatGrams(carbsG)} carbs, ${names}`}
      subtitle={
        <StyledText variant="caption" numberOfLines={2}>
          {names}
        </StyledText>
      }
      trailing={<CarbAmount carbsG={carbsG} />}
      onPress={onPress}
    />
  );
}

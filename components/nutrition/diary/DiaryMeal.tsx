import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useAccount } from '../../../lib/accounts/useAccount';
import type { LoggedMeal } from '../../../lib/nutrition/foodLogs';
import { formatGrams, formatTotalKcal, joinDetails } from '../../../lib/nutrition/formatFood';
import { MEAL_LABELS } from '../../../lib/nutrition/meals';
import { sumFoodLogs } from '../../../lib/nutrition/totals';
import { useToday } from '../../../lib/time/useClock';
import { IconButton } from '../../ui/IconButton';
import { ListCard } from '../../ui/ListCard';
import { ListItem } from '../../ui/ListItem';
import { Row } from '../../ui/Row';
import { FoodLogRow } from '../FoodLogRow';
import { RepeatMealSheet } from '../log/RepeatMealSheet';
import { MEAL_ICONS } from '../mealIcons';

export function DiaryMeal({ loggedMeal }: { loggedMeal: LoggedMeal }): ReactElement {
  const { localDate, meal, logs } = loggedMeal;
  const { isReadOnly } = useAccount();
  const today = useToday();
  const [isRepeating, setIsRepeating] = useState(false);
  const totals = sumFoodLogs(logs);
  const repeatableLogs = localDate < today ? logs.filter((log) => !log.isLowTreatment) : [];

  const actions = (
    <Row gap="none">
      {repeatableLogs.length > 0 && (
        <IconButton
          icon="repeat"
          label={`Repeat this ${meal} today`}
          onPress={() => setIsRepeating(true)}
        />
      )}
      <IconButton
        icon="add-circle"
        label={`Add food to ${meal}`}
        onPress={() =>
          router.push({ pathname: '/nutrition/log', params: { meal, date: localDate } })
        }
      />
    </Row>
  );

  return (
    <>
      <ListCard>
        <ListItem
          title={MEAL_LABELS[meal]}
          icon={MEAL_ICONS[meal]}
          tone="food"
          subtitle={
            logs.length === 0
              ? 'Nothing logged'
              : joinDetails(`${formatGrams(totals.carbsG)} carbs`, formatTotalKcal(totals))
          }
          action={!isReadOnly && actions}
        />
        {logs.map((log) => (
          <FoodLogRow key={log.id} log={log} />
        ))}
      </ListCard>
      {isRepeating && (
        <RepeatMealSheet
          loggedMeal={{ ...loggedMeal, logs: repeatableLogs }}
          onClose={() => setIsRepeating(false)}
          onLogged={() => setIsRepeating(false)}
        />
      )}
    </>
  );
}

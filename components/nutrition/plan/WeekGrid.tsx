import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatGrams } from '../../../lib/nutrition/formatFood';
import type { PlannedMeal } from '../../../lib/nutrition/mealPlanner';
import { MEAL_LABELS, MEALS } from '../../../lib/nutrition/meals';
import { useTheme } from '../../../lib/theme/ThemeProvider';
import { radius, sizes, spacing } from '../../../lib/theme/tokens';
import { formatLocalDate } from '../../../lib/time/formatTime';
import type { LocalDate } from '../../../lib/time/localDate';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { StyledText } from '../../ui/StyledText';
import { Touchable } from '../../ui/Touchable';

import { openPlannedMeal } from './RecipeRow';

interface WeekGridProps {
  dates: LocalDate[];
  meals: PlannedMeal[];
}

/** Days down and meals across. It scrolls sideways on a phone. */
export function WeekGrid({ dates, meals }: WeekGridProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const dayColumn = { width: sizes.tile * fontScale };
  // At large text, one whole meal still fits beside its day.
  const maxMealWidth = useWindowDimensions().width - dayColumn.width - spacing.md - spacing.xl;
  const mealColumn = { width: Math.min(sizes.drawing * fontScale, maxMealWidth) };

  function renderCell(date: LocalDate, plannedMeal: PlannedMeal): ReactElement {
    const { meal, recipe, servings } = plannedMeal;
    const carbs = `${formatGrams(recipe.carbsG * servings)} carbs`;
    return (
      <Touchable
        key={meal}
        aria-label={`${formatLocalDate(date, 'EEEE')} ${meal}, ${recipe.title}, ${carbs}`}
        onPress={() => openPlannedMeal(plannedMeal)}
        style={[styles.cell, mealColumn, { backgroundColor: colors.card }]}
      >
        <StyledText variant="caption" color="textPrimary">
          {recipe.title}
        </StyledText>
        <StyledText variant="caption" color="food" isBold>
          {carbs}
        </StyledText>
      </Touchable>
    );
  }

  return (
    <ScrollView horizontal style={styles.grid}>
      <Stack gap="xs">
        <Row gap="xs" aria-hidden>
          <View style={dayColumn} />
          {MEALS.map((meal) => (
            <StyledText key={meal} variant="caption" isBold align="center" style={mealColumn}>
              {MEAL_LABELS[meal]}
            </StyledText>
          ))}
        </Row>
        {dates.map((date) => (
          <Row key={date} gap="xs" align="stretch">
            <Stack justify="center" style={dayColumn} aria-hidden>
              <StyledText variant="caption" isBold>
                {formatLocalDate(date, 'EEE')}
              </StyledText>
            </Stack>
            {MEALS.map((meal) => {
              const plannedMeal = meals.find((other) => other.date === date && other.meal === meal);
              return plannedMeal ? (
                renderCell(date, plannedMeal)
              ) : (
                <View key={meal} style={mealColumn} />
              );
            })}
          </Row>
        ))}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 0, marginRight: -spacing.md },
  cell: { justifyContent: 'space-between', padding: spacing.sm, borderRadius: radius.small },
});

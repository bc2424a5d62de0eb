import { useState } from 'react';

import type { PlannedMeal } from '../../../lib/nutrition/mealPlanner';
import type { MealPlan } from '../../../lib/nutrition/useMealPlan';
import { useToast } from '../../ui/ToastHost';

interface PlanSaver {
  /** Shows `message`, with an undo if it replaced planned meals. Never rejects. */
  savePlan: (meals: PlannedMeal[], message: string) => Promise<void>;
  isSaving: boolean;
}

export function useSavePlan(plan: MealPlan): PlanSaver {
  const showToast = useToast();
  const [isSaving, setIsSaving] = useState(false);

  function showError(): void {
    showToast({ kind: 'error', message: 'We could not save your plan. Please try again.' });
  }

  async function savePlan(meals: PlannedMeal[], message: string): Promise<void> {
    const replacedMeals = plan.meals.filter((planned) =>
      meals.some(({ date, meal }) => date === planned.date && meal === planned.meal),
    );
    const restoreMeals = (): Promise<void> => plan.saveMeals(replacedMeals).catch(showError);
    setIsSaving(true);
    try {
      await plan.saveMeals(meals);
      showToast({ message, onUndo: replacedMeals.length > 0 ? restoreMeals : undefined });
    } catch {
      showError();
    }
    setIsSaving(false);
  }

  return { savePlan, isSaving };
}

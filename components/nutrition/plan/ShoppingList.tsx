import { Fragment, type ReactElement } from 'react';
import { Share } from 'react-native';

import { useLocalValue } from '../../../lib/accounts/useAccount';
import type { RecipeIngredient } from '../../../lib/api/generated';
import type { PlannedMeal } from '../../../lib/nutrition/mealPlanner';
import { buildShoppingList, formatShoppingList } from '../../../lib/nutrition/shoppingList';
import type { LocalValue } from '../../../lib/store/openLocalState';
import { formatLocalDate } from '../../../lib/time/formatTime';
import { getWeekRange, type LocalDate } from '../../../lib/time/localDate';
import { useToday } from '../../../lib/time/useClock';
import { ActionButton } from '../../ui/ActionButton';
import { EmptyState } from '../../ui/EmptyState';
import { ListCard } from '../../ui/ListCard';
import { ProgressBar } from '../../ui/ProgressBar';
import { SectionLabel } from '../../ui/SectionLabel';
import { StyledText } from '../../ui/StyledText';
import { SurfaceCard } from '../../ui/SurfaceCard';
import { useToast } from '../../ui/ToastHost';

import { ShoppingItemRow } from './ShoppingItemRow';

/** The grams ticked off, by `<Monday>/<ingredient key>`. A plan that needs more unticks the item. */
const BOUGHT_GRAMS: LocalValue<Record<string, number | undefined>> = {
  name: 'nutrition/boughtGrams',
  defaultValue: {},
};

interface ShoppingListProps {
  /** One week's plan. */
  meals: PlannedMeal[];
  weekStartDate: LocalDate;
  onOpenPlan: () => void;
}

export function ShoppingList({
  meals,
  weekStartDate,
  onOpenPlan,
}: ShoppingListProps): ReactElement {
  const today = useToday();
  const showToast = useToast();
  const [boughtGrams, setBoughtGrams] = useLocalValue(BOUGHT_GRAMS);
  const upcomingMeals = meals.filter(({ date }) => date >= today);
  const sections = buildShoppingList(upcomingMeals);
  const items = sections.flatMap((section) => section.items);

  const getItemKey = (item: RecipeIngredient): string => `${weekStartDate}/${item.key}`;
  const isBought = (item: RecipeIngredient): boolean =>
    (boughtGrams[getItemKey(item)] ?? 0) >= item.grams;

  function toggleItem(item: RecipeIngredient): void {
    const currentMonday = getWeekRange(today).startDate;
    const currentEntries = Object.entries(boughtGrams).filter(([key]) => key >= currentMonday);
    setBoughtGrams({
      ...Object.fromEntries(currentEntries),
      [getItemKey(item)]: isBought(item) ? 0 : item.grams,
    }).catch(() => showToast({ kind: 'error', message: 'We could not save that tick.' }));
  }

  function shareList(): void {
    const remainingSections = sections
      .map((section) => ({ ...section, items: section.items.filter((item) => !isBought(item)) }))
      .filter((section) => section.items.length > 0);
    Share.share({ message: formatShoppingList(remainingSections) }).catch(() =>
      showToast({ kind: 'error', message: 'We could not open sharing.' }),
    );
  }

  if (items.length === 0) {
    return (
      <EmptyState
        drawing="food"
        message="Plan your meals, and your shopping list will write itself."
        action={{ label: 'Go to my week', onPress: onOpenPlan }}
      />
    );
  }
  const boughtCount = items.filter(isBought).length;
  return (
    <>
      <SurfaceCard>
        <StyledText isBold>
          {boughtCount} of {items.length} ticked off
        </StyledText>
        <ProgressBar tone="brand" label="Items ticked off" progress={boughtCount / items.length} />
        <StyledText variant="caption">
          For one person, from {formatLocalDate(upcomingMeals[0].date, 'EEEE d MMMM')}
        </StyledText>
        <ActionButton
          label="Share what is left"
          icon="share-outline"
          variant="secondary"
          isCompact
          isDisabled={boughtCount === items.length}
          onPress={shareList}
        />
      </SurfaceCard>
      {sections.map((section) => (
        <Fragment key={section.title}>
          <SectionLabel>{section.title}</SectionLabel>
          <ListCard>
            {section.items.map((item) => (
              <ShoppingItemRow
                key={item.key}
                item={item}
                isBought={isBought(item)}
                onToggle={() => toggleItem(item)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}

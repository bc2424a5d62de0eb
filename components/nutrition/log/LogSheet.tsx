import { useState, type ReactElement, type ReactNode } from 'react';

import { MEAL_LABELS } from '../../../lib/nutrition/meals';
import type { MealTimeState } from '../../../lib/nutrition/useMealTime';
import { formatRelativeDate, formatTimeOfDay } from '../../../lib/time/formatTime';
import { getZonedTimeOfDay } from '../../../lib/time/timeZone';
import { useTimeZone, useToday } from '../../../lib/time/useClock';
import { ActionButton } from '../../ui/ActionButton';
import { BottomSheet } from '../../ui/BottomSheet';
import { Row } from '../../ui/Row';
import { StyledText } from '../../ui/StyledText';

import { MealTimeFields } from './MealTimeFields';

export interface SheetProps {
  mealTime: MealTimeState;
  onClose: () => void;
  onLogged: () => void;
}

interface LogSheetProps extends Omit<SheetProps, 'onLogged'> {
  title: string;
  onSubmit: () => void;
  children: ReactNode;
  /** Follows the meal and time. */
  details?: ReactNode;
}

/** The frame of every sheet that adds to the diary: content, meal and time, and the Add button. */
export function LogSheet({
  title,
  mealTime,
  onClose,
  onSubmit,
  children,
  details,
}: LogSheetProps): ReactElement {
  const today = useToday();
  const timeZone = useTimeZone();
  const [isEditingTime, setIsEditingTime] = useState(false);
  const day = formatRelativeDate(mealTime.localDate, today);
  const time = formatTimeOfDay(getZonedTimeOfDay(mealTime.eatenAt, timeZone));
  return (
    <BottomSheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        <ActionButton label={`Add to ${mealTime.meal}`} icon="checkmark" onPress={onSubmit} />
      }
    >
      {children}
      {isEditingTime || mealTime.error ? (
        <MealTimeFields mealTime={mealTime} />
      ) : (
        <Row wraps justify="between" gap="none">
          <StyledText>{`${MEAL_LABELS[mealTime.meal]} · ${day}, ${time}`}</StyledText>
          <ActionButton
            label="Change"
            aria-label="Change meal or time"
            variant="text"
            isCompact
            onPress={() => setIsEditingTime(true)}
          />
        </Row>
      )}
      {details}
    </BottomSheet>
  );
}

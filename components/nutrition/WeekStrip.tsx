import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { formatNumber } from '../../lib/input/parseNumber';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { borderWidths, radius, sizes, spacing } from '../../lib/theme/tokens';
import { formatLocalDate } from '../../lib/time/formatTime';
import { getWeekRange, listDatesInRange, type LocalDate } from '../../lib/time/localDate';
import { useToday } from '../../lib/time/useClock';
import { StyledText } from '../ui/StyledText';
import { Touchable } from '../ui/Touchable';

interface WeekStripProps {
  selectedDate: LocalDate;
  /** Days outside these limits are disabled. */
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  /** Returns undefined for a day with nothing logged or planned. */
  getCarbsG: (localDate: LocalDate) => number | undefined;
  onSelect: (localDate: LocalDate) => void;
}

/** The week of `selectedDate` with each day's carbs. It scrolls when seven days do not fit. */
export function WeekStrip({
  selectedDate,
  minimumDate = '',
  maximumDate,
  getCarbsG,
  onSelect,
}: WeekStripProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const today = useToday();
  const dates = listDatesInRange(getWeekRange(selectedDate));
  const dayWidth = sizes.minimumTarget * Math.max(fontScale, 1);
  const scrollRef = useRef<ScrollView>(null);

  function revealSelectedDay(): void {
    const precedingDayCount = Math.max(dates.indexOf(selectedDate) - 1, 0);
    scrollRef.current?.scrollTo({ x: precedingDayCount * dayWidth, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      aria-label="Day"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealSelectedDay}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {dates.map((localDate) => {
        const isSelected = localDate === selectedDate;
        const carbsG = getCarbsG(localDate);
        const carbText = carbsG === undefined ? undefined : `${formatNumber(carbsG)} g`;
        const color = isSelected ? 'onBrand' : 'textPrimary';
        const backgroundColor = isSelected ? colors.brand : colors.card;
        const borderColor = localDate === today ? colors.brand : backgroundColor;
        return (
          <Touchable
            key={localDate}
            role="tab"
            aria-selected={isSelected}
            aria-label={`${formatLocalDate(localDate, 'EEEE d MMMM')}${carbText ? `, ${carbText} carbs` : ''}`}
            isDisabled={
              localDate < minimumDate || (maximumDate !== undefined && localDate > maximumDate)
            }
            onPress={() => onSelect(localDate)}
            style={[styles.day, { minWidth: dayWidth, backgroundColor, borderColor }]}
          >
            <StyledText variant="caption" color={color}>
              {formatLocalDate(localDate, 'EEEEE')}
            </StyledText>
            <StyledText isBold color={color}>
              {formatLocalDate(localDate, 'd')}
            </StyledText>
            <StyledText variant="caption" color={color} numberOfLines={1}>
              {carbText ?? '–'}
            </StyledText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  days: { flexGrow: 1, gap: spacing.xxs },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
    borderWidth: borderWidths.thin,
  },
});

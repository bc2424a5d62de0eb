import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { borderWidths, radius, sizes, spacing } from '../../lib/theme/tokens';

import type { Option } from './option';
import { StyledText } from './StyledText';
import { TAB_LIST_PROPS } from './tabListProps';
import { Touchable } from './Touchable';

const MAX_LABEL_SCALE = 1.5;
/** Below this ratio of window width to font scale, four segments do not fit on one line. */
const FOUR_SEGMENT_WIDTH = 350;

interface SegmentedControlProps<Value> {
  /** Accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isLargeText, isNarrow, fontScale } = useTheme();
  const { width } = useWindowDimensions();
  const hasTwoColumns = options.length === 4 && width / fontScale < FOUR_SEGMENT_WIDTH;
  // Three labels of two words stay in one row, each on two lines.
  const hasEqualColumns =
    isNarrow && options.length === 3 && options.every((option) => option.label.includes(' '));
  const selectedStyle = {
    backgroundColor: colors.raised,
    borderColor: isLargeText ? colors.outline : colors.divider,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  };
  return (
    <View
      {...TAB_LIST_PROPS}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.cardMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasTwoColumns && styles.halfWidth,
              hasEqualColumns && styles.equalWidth,
              isSelected && selectedStyle,
            ]}
          >
            <StyledText
              isBold={isSelected}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              align="center"
              maxScale={MAX_LABEL_SCALE}
            >
              {option.label}
            </StyledText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xxs,
    borderRadius: radius.card + spacing.xxs,
  },
  halfWidth: { flexBasis: '50%' },
  equalWidth: { flexBasis: 0, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    minHeight: sizes.minimumTarget,
    minWidth: sizes.minimumTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    borderWidth: borderWidths.thin,
    borderColor: 'transparent',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWeekAlerts } from '../../lib/coachConsole/useWeekAlerts';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, sizes, spacing } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { pageStyles } from '../ui/pageStyles';
import { StyledText } from '../ui/StyledText';
import { Touchable } from '../ui/Touchable';

import { ALERT_APPEARANCES } from './WeekAlerts';

/** The bar is pinned, so an unlimited text scale would leave no room for the messages. */
const MAX_TEXT_SCALE = 1.2;

/** The titles of the week's alerts, above the chat. Render it inside `MemberScope`. */
export function WeekAlertBar({ onPress }: { onPress: () => void }): ReactElement | null {
  const { colors } = useTheme();
  const alerts = useWeekAlerts();
  if (alerts.length === 0) return null;
  const { tone, icon } = ALERT_APPEARANCES[alerts[0].kind];
  const summary = alerts.map(({ title }) => title).join(' · ');
  return (
    <View style={[pageStyles.column, styles.frame]}>
      <Touchable
        aria-label={`${summary}. See the week`}
        onPress={onPress}
        style={[styles.bar, { backgroundColor: colors[`${tone}Tint`] }]}
      >
        <Icon name={icon} size="sm" color={tone} />
        <StyledText flex isBold variant="caption" color={tone} maxScale={MAX_TEXT_SCALE}>
          {summary}
        </StyledText>
        <Icon name="chevron-forward" size="sm" color={tone} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingBottom: spacing.xs },
  bar: {
    minHeight: sizes.minimumTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
});

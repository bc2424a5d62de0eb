import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { borderWidths, iconSizes, radius, sizes, spacing } from '../../lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { StyledText } from './StyledText';
import { TAB_LIST_PROPS } from './tabListProps';
import { Touchable } from './Touchable';

type OutlinedIconName = {
  [Name in IconName]: `${Name}-outline` extends IconName ? Name : never;
}[IconName];

/** Builds a `tabBarIcon` option: filled when the tab is focused, otherwise outlined. */
export function createTabIcon(
  name: OutlinedIconName,
): (state: { focused: boolean }) => ReactElement {
  return function TabIcon({ focused }) {
    return focused ? <Icon name={name} /> : <Icon name={`${name}-outline`} color="textSecondary" />;
  };
}

/** Draws the routes that have a `tabBarIcon`. Labels keep their size: five must fit in 320 pt. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      {...TAB_LIST_PROPS}
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderTopColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const {
          title = route.name,
          tabBarIcon,
          tabBarBadge,
        } = descriptors[route.key]?.options ?? {};
        if (!tabBarIcon) return null;
        const isFocused = index === state.index;
        const color = isFocused ? 'brand' : 'textSecondary';

        function openTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            aria-label={tabBarBadge ? `${title}, ${tabBarBadge} new` : title}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={openTab}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isFocused ? colors.brandTint : colors.card },
              ]}
            >
              {tabBarIcon({ focused: isFocused, color: colors[color], size: iconSizes.md })}
              {tabBarBadge ? (
                <View style={[styles.badge, { backgroundColor: colors.danger }]}>
                  <StyledText variant="caption" isBold color="onBrand" maxScale={1} align="center">
                    {tabBarBadge}
                  </StyledText>
                </View>
              ) : null}
            </View>
            <StyledText variant="caption" isBold color={color} maxScale={1} numberOfLines={1}>
              {title}
            </StyledText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: borderWidths.thin },
  tab: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    gap: spacing.xxs,
  },
  indicator: {
    width: sizes.control,
    height: spacing.xl,
    borderRadius: radius.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -spacing.xxs,
    left: spacing.xl,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
});

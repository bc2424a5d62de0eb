import type { NativeStackNavigationOptions } from 'expo-router';

import { useTheme } from '../../lib/theme/ThemeProvider';

const FORM_ROUTE_PATTERN = /\/(new|log|\[id\])$/;

type GetStackOptions = (screen: { route: { name: string } }) => NativeStackNavigationOptions;

/**
 * Add and edit forms slide up like modals but stay in the stack. A native iOS modal would cover
 * the toasts and dialogs that the root draws.
 */
export function useStackOptions(): GetStackOptions {
  const { colors } = useTheme();
  return ({ route }) => ({
    headerShown: false,
    contentStyle: { backgroundColor: colors.canvas },
    animation: FORM_ROUTE_PATTERN.test(route.name) ? 'slide_from_bottom' : 'default',
  });
}

import { Platform, type ViewProps } from 'react-native';

/** iOS maps neither `tablist` nor `tab` to a trait. It reads the children of a `tabbar` as tabs. */
export const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../lib/theme/ThemeProvider';

import { PageHeader, type PageHeaderProps } from './PageHeader';
import { PageScrollView } from './PageScrollView';
import { PinnedFooter } from './PinnedFooter';

interface PageContainerProps extends PageHeaderProps {
  /** `tab` leaves the bottom safe area to the tab bar. */
  header?: 'back' | 'tab' | 'none';
  /** `list` adds no scroll view or margins: the child list uses `pageStyles.listContent`. */
  mode?: 'scroll' | 'list';
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function PageContainer({
  header = 'back',
  mode = 'scroll',
  footer,
  children,
  ...headerProps
}: PageContainerProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = header === 'tab' ? 0 : insets.bottom;

  const footerView = footer ? (
    <PinnedFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
      {footer}
    </PinnedFooter>
  ) : null;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.canvas,
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header !== 'none' && <PageHeader hasBackButton={header === 'back'} {...headerProps} />}
      {mode === 'scroll' ? (
        <>
          <PageScrollView footerHeight={footer ? footerHeight : 0}>{children}</PageScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { sizes, spacing } from '../../lib/theme/tokens';

import { IconButton } from './IconButton';
import { pageStyles } from './pageStyles';
import { StyledText } from './StyledText';

const MAX_HEADER_SCALE = 1.3;

export interface PageHeaderProps {
  title?: string;
  overline?: string;
  subtitle?: string;
  leading?: ReactNode;
  rightAction?: ReactNode;
  onBack?: () => void;
}

/** Goes to the previous screen, or to the start when a deep link opened this one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function PageHeader({
  hasBackButton,
  title,
  overline,
  subtitle,
  leading,
  rightAction,
  onBack = navigateBack,
}: PageHeaderProps & { hasBackButton: boolean }): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <View style={[pageStyles.column, styles.header, isNarrow && styles.wrap]}>
      <View style={[styles.identity, isNarrow && title?.includes(' ') && styles.wrappingTitle]}>
        {hasBackButton && (
          <View style={styles.backButton}>
            <IconButton icon="arrow-back" label="Back" onPress={onBack} />
          </View>
        )}
        {leading}
        <View style={styles.titles}>
          {overline ? (
            <StyledText variant="caption" maxScale={MAX_HEADER_SCALE}>
              {overline}
            </StyledText>
          ) : null}
          {title ? (
            <StyledText
              variant={hasBackButton || leading ? 'subtitle' : 'heading'}
              role="heading"
              maxScale={MAX_HEADER_SCALE}
              numberOfLines={2}
            >
              {title}
            </StyledText>
          ) : null}
          {subtitle ? (
            <StyledText variant="caption" maxScale={MAX_HEADER_SCALE}>
              {subtitle}
            </StyledText>
          ) : null}
        </View>
      </View>
      {rightAction}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  wrap: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  // A title of several words wraps beside the action; a single word moves the action to its own line.
  wrappingTitle: { flexBasis: '65%' },
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.minimumTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  backButton: { marginHorizontal: -spacing.sm },
  titles: { flexShrink: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, spacing } from '../../lib/theme/tokens';
import { StyledText } from '../ui/StyledText';

interface MessageBubbleProps {
  text: string;
  /** Who wrote the message, for screen readers, which cannot tell the sides apart. */
  author: string;
  isOwn: boolean;
  photo?: ReactNode;
}

export function MessageBubble({ text, author, isOwn, photo }: MessageBubbleProps): ReactElement {
  const { colors, isNarrow } = useTheme();
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.incoming,
        isNarrow && styles.wide,
        photo ? (isNarrow ? styles.fullWidth : styles.withPhoto) : null,
        { backgroundColor: isOwn ? colors.brand : colors.card },
      ]}
    >
      {photo}
      {text ? (
        <StyledText
          selectable
          aria-label={`${author}: ${text}`}
          color={isOwn ? 'onBrand' : 'textPrimary'}
          style={styles.text}
        >
          {text}
        </StyledText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '84%', borderRadius: radius.card, overflow: 'hidden' },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  incoming: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  wide: { maxWidth: '94%' },
  fullWidth: { width: '100%' },
  withPhoto: { width: '74%' },
  text: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});

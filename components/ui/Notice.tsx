import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, spacing } from '../../lib/theme/tokens';

import { ActionButton, type ButtonAction } from './ActionButton';
import { Icon, type IconName } from './Icon';
import { IsPinnedContext } from './PinnedFooter';
import { Row } from './Row';
import { Stack } from './Stack';
import { StyledText } from './StyledText';
import { useAnnouncement } from './useAnnouncement';

/** At 200% a notice in a footer would cover half of a small screen. */
const MAX_PINNED_SCALE = 1.3;
const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  /** `danger` is announced to screen readers as an alert. */
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonAction;
  children?: ReactNode;
}

export function Notice({
  tone = 'brand',
  icon,
  title,
  message,
  action,
  children,
}: NoticeProps): ReactElement {
  const { colors, isNarrow } = useTheme();
  const isPinned = useContext(IsPinnedContext);
  const isStacked = isNarrow && !isPinned;
  const maxScale = isPinned ? MAX_PINNED_SCALE : undefined;
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <Row
      stacksWhenNarrow={isStacked}
      align="start"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon
        name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'}
        size={isStacked ? 'xl' : 'md'}
        color={tone}
      />
      <Stack flex={!isStacked} gap="xs">
        <Stack gap="xxs" accessible role={isAlert ? 'alert' : undefined}>
          {title ? (
            <StyledText isBold color={tone} maxScale={maxScale}>
              {title}
            </StyledText>
          ) : null}
          {message ? (
            <StyledText color={title ? 'textPrimary' : tone} maxScale={maxScale}>
              {message}
            </StyledText>
          ) : null}
        </Stack>
        {children}
        {action && (
          <Row>
            <ActionButton variant="text" isCompact {...action} />
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radius.input,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { sizes, spacing } from '../../lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

export interface ListItemProps {
  title: string;
  subtitle?: ReactNode;
  overline?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Badge, value or button after the text. Use `action` for a button in a pressable row. */
  trailing?: ReactNode;
  /** Control outside the pressable area, so that screen readers reach it separately. */
  action?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row with neither `trailing` nor `action`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function ListItem({
  title,
  subtitle,
  overline,
  icon,
  tone,
  leading,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  isDisabled,
  'aria-label': accessibleName,
}: ListItemProps): ReactElement {
  const { isNarrow } = useTheme();
  const content = (
    <>
      {leading}
      {icon && !isNarrow && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        {overline ? <StyledText variant="caption">{overline}</StyledText> : null}
        <StyledText isBold>{title}</StyledText>
        {typeof subtitle === 'string'
          ? subtitle !== '' && <StyledText variant="caption">{subtitle}</StyledText>
          : subtitle}
        {isNarrow && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isNarrow && trailing ? <View>{trailing}</View> : null}
      {hasChevron && (
        <Icon name="chevron-forward" size={isNarrow ? 'sm' : 'md'} color="textSecondary" />
      )}
    </>
  );
  return (
    <View style={styles.item}>
      {onPress ? (
        <Touchable
          aria-label={accessibleName}
          isDisabled={isDisabled}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View
          accessible={Boolean(accessibleName)}
          aria-label={accessibleName}
          style={styles.content}
        >
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  stackedTrailing: { alignItems: 'flex-start', marginTop: spacing.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RecipeIngredient } from '../../../lib/api/generated';
import { formatShoppingAmount } from '../../../lib/nutrition/shoppingList';
import { useTheme } from '../../../lib/theme/ThemeProvider';
import { sizes, spacing } from '../../../lib/theme/tokens';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { StyledText } from '../../ui/StyledText';
import { Touchable } from '../../ui/Touchable';

interface ShoppingItemRowProps {
  item: RecipeIngredient;
  isBought: boolean;
  onToggle: () => void;
}

export function ShoppingItemRow({ item, isBought, onToggle }: ShoppingItemRowProps): ReactElement {
  const { isNarrow } = useTheme();
  const amount = formatShoppingAmount(item);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isBought}
      aria-label={`${item.name}, ${amount}`}
      onPress={onToggle}
      style={[styles.row, isNarrow && styles.narrowRow]}
    >
      <Icon
        name={isBought ? 'checkbox' : 'square-outline'}
        size="xl"
        color={isBought ? 'brand' : 'outline'}
      />
      <Row flex stacksWhenNarrow gap={isNarrow ? 'none' : 'xs'}>
        <StyledText
          flex={!isNarrow}
          color={isBought ? 'textSecondary' : 'textPrimary'}
          style={isBought && styles.bought}
        >
          {item.name}
        </StyledText>
        <StyledText variant="caption">{amount}</StyledText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.minimumTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  narrowRow: { gap: spacing.xs },
  bought: { textDecorationLine: 'line-through' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../lib/theme/palettes';
import type { TextVariant } from '../../lib/theme/typography';

import { Row } from './Row';
import { Stack } from './Stack';
import { StyledText } from './StyledText';

interface StatValueProps {
  value: string;
  unit?: string;
  label?: string;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
}

/** A number that stays on one line, with its unit beside it and its label below. */
export function StatValue({
  value,
  unit,
  label,
  variant = 'title',
  color,
  align = 'center',
}: StatValueProps): ReactElement {
  return (
    <Stack
      style={styles.container}
      gap="none"
      align={align}
      accessible
      aria-label={[value, unit, label].filter(Boolean).join(' ')}
    >
      <Row wraps gap="xs" align="baseline" justify={align}>
        <StyledText variant={variant} isBold color={color} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </StyledText>
        {unit ? <StyledText color={color ?? 'textSecondary'}>{unit}</StyledText> : null}
      </Row>
      {label ? (
        <StyledText variant="caption" align={align === 'center' ? 'center' : undefined}>
          {label}
        </StyledText>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { maxWidth: '100%' } });

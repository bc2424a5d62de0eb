import type { ReactElement } from 'react';

import { Row } from '../ui/Row';
import { StyledText } from '../ui/StyledText';

export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row wraps stacksWhenNarrow justify="between" gap="xxs" accessible>
      <StyledText color="textSecondary">{label}</StyledText>
      <StyledText isBold>{value}</StyledText>
    </Row>
  );
}

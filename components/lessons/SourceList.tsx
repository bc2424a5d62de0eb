import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { Touchable } from '../ui/Touchable';

export function SourceList({ sources }: { sources: string[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Stack gap="xs">
      <Touchable
        aria-label="Sources"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <StyledText isBold color="brand">
          Sources
        </StyledText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded &&
        sources.map((source) => (
          <StyledText key={source} variant="caption">
            {source}
          </StyledText>
        ))}
      <StyledText variant="caption">
        This is general information, not medical advice. If your care team tells you something
        different, follow them.
      </StyledText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.minimumTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

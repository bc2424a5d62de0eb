import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '../../lib/accounts/useAccount';
import { getEmergencyNumber } from '../../lib/accounts/countries';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, spacing } from '../../lib/theme/tokens';
import { EmergencyCallButton } from '../ui/EmergencyCallButton';
import { pageStyles } from '../ui/pageStyles';
import { Row } from '../ui/Row';
import { StyledText } from '../ui/StyledText';

/** The notice is pinned, so an unlimited text scale would leave no room for the messages. */
const MAX_TEXT_SCALE = 1.2;

export function EmergencyCallBar(): ReactElement {
  const { colors, isNarrow } = useTheme();
  const emergencyNumber = getEmergencyNumber(useProfile());
  return (
    <View style={[pageStyles.column, styles.frame]}>
      <Row stacksWhenNarrow gap="xs" style={[styles.notice, { backgroundColor: colors.cardMuted }]}>
        <StyledText
          flex={!isNarrow}
          variant="caption"
          maxScale={MAX_TEXT_SCALE}
          style={isNarrow ? styles.stackedText : styles.inlineText}
        >
          Chat is not for emergencies.
        </StyledText>
        <EmergencyCallButton isCompact emergencyNumber={emergencyNumber} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: spacing.xs },
  notice: { borderRadius: radius.card, padding: spacing.xs },
  inlineText: { paddingLeft: spacing.sm },
  stackedText: { textAlign: 'center' },
});

import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/theme/tokens';

import { playErrorHaptic } from './haptics';
import { Icon } from './Icon';
import { RevealFieldContext } from './PageScrollView';
import { Row } from './Row';
import { StyledText } from './StyledText';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** The label remains the accessible name of the control. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** Label, hint and error of a form control. A new error is announced and scrolled into view. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const frameRef = useRef<View>(null);
  const revealField = useContext(RevealFieldContext);
  const hasError = Boolean(error);
  useAnnouncement(error);

  useEffect(() => {
    if (!hasError) return;
    playErrorHaptic();
    if (frameRef.current) revealField?.(frameRef.current);
  }, [hasError, revealField]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      {!isLabelHidden && <StyledText isBold>{label}</StyledText>}
      {children}
      {hasError && (
        <Row gap="xs" align="start" accessible role="alert">
          <Icon name="alert-circle" color="danger" />
          <StyledText flex color="danger">
            {error}
          </StyledText>
        </Row>
      )}
      {hint && !hasError ? <StyledText variant="caption">{hint}</StyledText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: spacing.xs } });

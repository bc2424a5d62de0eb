import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { ActionButton, type ActionButtonProps } from './ActionButton';
import { useToast } from './ToastHost';

interface EmergencyCallButtonProps extends Pick<ActionButtonProps, 'variant' | 'isCompact'> {
  emergencyNumber: string;
  label?: string;
}

export function EmergencyCallButton({
  emergencyNumber,
  label = `Call ${emergencyNumber}`,
  variant = 'secondary',
  isCompact,
}: EmergencyCallButtonProps): ReactElement {
  const showToast = useToast();

  function openDialler(): void {
    Linking.openURL(`tel:${emergencyNumber}`).catch(() =>
      showToast({
        kind: 'error',
        message: `This device cannot call. Dial ${emergencyNumber} on any phone.`,
      }),
    );
  }

  return (
    <ActionButton
      label={label}
      icon="call"
      variant={variant}
      isCompact={isCompact}
      onPress={openDialler}
    />
  );
}

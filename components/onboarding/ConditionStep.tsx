import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import type { ProfileFormValues } from '../../lib/accounts/profileForm';
import { ConditionFields } from '../profile/ConditionFields';
import { LargeTextToggle } from '../settings/LargeTextToggle';
import { PrivacyNotice } from '../settings/PrivacyNotice';
import { ActionButton } from '../ui/ActionButton';
import { BottomSheet } from '../ui/BottomSheet';
import { FormCheckboxRow } from '../ui/FormFields';
import { ListCard } from '../ui/ListCard';

export function ConditionStep(): ReactElement {
  const { control } = useFormContext<ProfileFormValues>();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  return (
    <>
      <ListCard>
        <LargeTextToggle />
      </ListCard>
      <ConditionFields />
      <FormCheckboxRow
        control={control}
        name="privacyAccepted"
        rules={{ required: 'Tick the box to continue.' }}
        label="I am 18 or older, and I accept the privacy notice"
      />
      <ActionButton
        variant="text"
        isCompact
        label="Read the privacy notice"
        onPress={() => setIsNoticeOpen(true)}
      />
      <BottomSheet
        isOpen={isNoticeOpen}
        title="Privacy notice"
        onClose={() => setIsNoticeOpen(false)}
      >
        <PrivacyNotice />
      </BottomSheet>
    </>
  );
}

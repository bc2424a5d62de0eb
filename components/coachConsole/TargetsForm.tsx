import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import { setMemberTargets, type Profile, type TargetChange } from '../../lib/api/generated';
import { getMemberName } from '../../lib/coachConsole/memberRows';
import {
  getChangedTargets,
  getTargetsFormValues,
  parseGoalWeight,
} from '../../lib/coachConsole/targetsForm';
import { getValidationResult } from '../../lib/input/parseNumber';
import { formatRelativeDate } from '../../lib/time/formatTime';
import { getLocalDate } from '../../lib/time/timeZone';
import { useToday } from '../../lib/time/useClock';
import { resolveWeightGoal } from '../../lib/vitals/weightGoal';
import { formatWeight } from '../../lib/vitals/weightUnits';
import { useSaveAction } from '../app/useSaveAction';
import { TargetFields } from '../profile/TargetFields';
import { ActionButton } from '../ui/ActionButton';
import { FormNumberInput } from '../ui/FormFields';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { PageContainer } from '../ui/PageContainer';
import { navigateBack } from '../ui/PageHeader';
import { SectionLabel } from '../ui/SectionLabel';
import { StyledText } from '../ui/StyledText';
import { useToast } from '../ui/ToastHost';
import { useDiscardGuard } from '../ui/useDiscardGuard';

import { TargetCautions } from './TargetCautions';

function describeDefaultGoal(profile: Profile): string {
  const goal = resolveWeightGoal({ ...profile, coachGoalWeightKg: null });
  const text =
    goal?.kind === 'lose' ? formatWeight(goal.goalWeightKg, profile.weightUnit) : 'keep steady';
  return `Leave it empty for the programme’s goal: ${text}.`;
}

/** Render it inside `MemberScope`. */
export function TargetsForm({ targetChanges }: { targetChanges: TargetChange[] }): ReactElement {
  const { api } = useAccount();
  // The profile that the form opened with: only fields that differ from it are sent.
  const [profile] = useState(useProfile());
  const form = useForm({ defaultValues: getTargetsFormValues(profile) });
  const { isDirty, isSubmitting } = form.formState;
  const { allowLeave } = useDiscardGuard(isDirty);
  const runSave = useSaveAction();
  const showToast = useToast();
  const today = useToday();

  const saveTargets = form.handleSubmit(async (values) => {
    const body = getChangedTargets(values, profile);
    if (Object.keys(body).length > 0) {
      const path = { id: profile.id };
      if (!(await runSave(() => setMemberTargets({ client: api, path, body })))) return;
      showToast({ message: 'Targets saved' });
    }
    allowLeave();
    navigateBack();
  });

  return (
    <FormProvider {...form}>
      <PageContainer
        title="Targets"
        subtitle={getMemberName(profile)}
        footer={
          <ActionButton
            icon="checkmark"
            label="Save targets"
            isLoading={isSubmitting}
            onPress={saveTargets}
          />
        }
      >
        <TargetCautions />
        <TargetFields />
        {profile.maternityStatus === 'none' && (
          <FormNumberInput
            control={form.control}
            name="coachGoalWeightKg"
            rules={{ validate: (text) => getValidationResult(parseGoalWeight(text, profile)) }}
            label="Goal weight"
            unit={profile.weightUnit}
            hint={describeDefaultGoal(profile)}
          />
        )}
        <StyledText variant="caption">
          The member sees each change in your chat. Doses and glucose ranges are for their doctor.
        </StyledText>
        {targetChanges.length > 0 && (
          <>
            <SectionLabel>Earlier changes</SectionLabel>
            <ListCard>
              {targetChanges.map(({ id, description, coachName, changedAt }) => {
                const localDate = getLocalDate(new Date(changedAt), profile.timeZone);
                const subtitle = `${formatRelativeDate(localDate, today)} · ${coachName}`;
                return <ListItem key={id} title={description} subtitle={subtitle} />;
              })}
            </ListCard>
          </>
        )}
      </PageContainer>
    </FormProvider>
  );
}

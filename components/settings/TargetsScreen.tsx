import type { ReactElement } from 'react';

import { getTargetFormValues, getTargetPatch } from '../../lib/accounts/targets';
import { useMemberProfile } from '../../lib/accounts/useAccount';
import { hasLowRisk } from '../../lib/medications/lowRisk';
import { useActiveDrugClasses } from '../../lib/medications/useActiveDrugClasses';
import { resolveWeightGoal } from '../../lib/vitals/weightGoal';
import { formatWeight } from '../../lib/vitals/weightUnits';
import { TargetFields } from '../profile/TargetFields';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';

import { SettingsForm } from './SettingsForm';

export function TargetsScreen(): ReactElement {
  const profile = useMemberProfile();
  const drugClasses = useActiveDrugClasses();
  const goal = resolveWeightGoal(profile);

  return (
    <SettingsForm
      title="Targets"
      initialValues={getTargetFormValues(profile)}
      getPatch={getTargetPatch}
    >
      <ListCard>
        {goal?.kind === 'lose' ? (
          <ListItem
            icon="scale"
            tone="weight"
            title={`Goal weight ${formatWeight(goal.goalWeightKg, profile.weightUnit)}`}
            subtitle={goal.isSetByCoach ? 'Set by your coach' : '7% below your starting weight'}
          />
        ) : (
          <ListItem icon="scale" tone="weight" title="Keep your weight steady" />
        )}
      </ListCard>
      <TargetFields />
      {hasLowRisk(profile, drugClasses) && (
        <Notice
          tone="warning"
          message="With your medicine, fewer carbs or more activity can cause lows. Ask your doctor before a big change."
        />
      )}
      {drugClasses.has('sglt2_inhibitor') && (
        <Notice
          tone="warning"
          message="Very low-carb eating is not safe with your SGLT2 medicine. Ask your doctor before cutting carbs."
        />
      )}
    </SettingsForm>
  );
}

import type { ReactElement } from 'react';

import { useMemberProfile } from '../../lib/accounts/useAccount';
import { useRecords } from '../../lib/accounts/useRecords';
import { formatLocalDate } from '../../lib/time/formatTime';
import { formatVital } from '../../lib/vitals/formatVital';
import { findLatestVital } from '../../lib/vitals/vitalRecords';
import { formatWeight } from '../../lib/vitals/weightUnits';
import { MedicationList } from '../medications/MedicationList';
import { DIET_OPTIONS, MATERNITY_OPTIONS, SEX_OPTIONS } from '../profile/profileOptions';
import type { Option } from '../ui/option';
import { SectionLabel } from '../ui/SectionLabel';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { FactRow } from './FactRow';

function getOptionLabel(options: readonly Option<string>[], value: string): string {
  return options.find((option) => option.value === value)?.label ?? value;
}

export function MemberBackground(): ReactElement {
  const profile = useMemberProfile();
  const hba1c = findLatestVital(useRecords('vitals'), 'hba1c');
  const medications = useRecords('medications')
    .filter(({ active }) => active)
    .sort((first, second) => first.name.localeCompare(second.name));
  const completedCount = useRecords('progress').filter(
    ({ status }) => status === 'completed',
  ).length;

  return (
    <>
      <SurfaceCard>
        <FactRow label="Born" value={String(profile.birthYear)} />
        <FactRow label="Sex" value={getOptionLabel(SEX_OPTIONS, profile.sex)} />
        {profile.maternityStatus !== 'none' && (
          <FactRow label="Now" value={getOptionLabel(MATERNITY_OPTIONS, profile.maternityStatus)} />
        )}
        <FactRow label="Diet" value={getOptionLabel(DIET_OPTIONS, profile.diet)} />
        <FactRow
          label="Starting weight"
          value={formatWeight(profile.startWeightKg, profile.weightUnit)}
        />
        {hba1c && (
          <FactRow
            label={`HbA1c, ${formatLocalDate(hba1c.localDate, 'MMM yyyy')}`}
            value={formatVital(hba1c, profile)}
          />
        )}
        <FactRow
          label="Lessons finished"
          value={`${completedCount} of ${profile.enrolment.currentWeek} so far`}
        />
      </SurfaceCard>
      {medications.length > 0 && (
        <>
          <SectionLabel>Medications</SectionLabel>
          <MedicationList medications={medications} />
          <StyledText variant="caption">
            As the member entered them. Questions about a dose go to their doctor.
          </StyledText>
        </>
      )}
    </>
  );
}

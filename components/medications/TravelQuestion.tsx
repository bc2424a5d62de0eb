import { useEffect, type ReactElement } from 'react';

import { useAccount, useLocalValue } from '../../lib/accounts/useAccount';
import { getScheduledAtMs } from '../../lib/medications/doseOccurrences';
import { formatZoneName, joinWithAnd } from '../../lib/medications/formatMedication';
import { moveScheduleToZone } from '../../lib/medications/scheduleEdits';
import {
  getZoneChoiceLabels,
  HOME_TIME_KEPT_IN,
  listOtherZoneMedications,
  selectExampleMedication,
} from '../../lib/medications/travel';
import type { DoseData } from '../../lib/medications/useDoseData';
import { formatTimeOfDay } from '../../lib/time/formatTime';
import { getZonedTimeOfDay } from '../../lib/time/timeZone';
import { Divider } from '../ui/Divider';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';
import { useToast } from '../ui/ToastHost';
import { LastTakenText } from './LastTakenText';
import { useSaveWithUndo } from './useSaveWithUndo';

interface TravelQuestionProps {
  data: DoseData;
  /** After the member keeps home time, shows a notice from which the answer can be changed. */
  showsAnswer?: boolean;
}

/** Asks whether schedules follow the phone into another zone. Home time holds until answered. */
export function TravelQuestion({
  data,
  showsAnswer = false,
}: TravelQuestionProps): ReactElement | null {
  const { clock } = useAccount().services;
  const showToast = useToast();
  const saveMedications = useSaveWithUndo('medications');
  const [keptInZone, setKeptInZone] = useLocalValue(HOME_TIME_KEPT_IN);
  const { now, today, timeZone, doseLogs } = data;
  const medications = listOtherZoneMedications(data.medications, now, timeZone);

  // An answer lasts for one stay, so the next trip to the same zone asks again.
  useEffect(() => {
    if (keptInZone !== null && keptInZone !== timeZone) setKeptInZone(null).catch(() => undefined);
  }, [keptInZone, timeZone, setKeptInZone]);

  function saveKeptInZone(zone: string | null): void {
    setKeptInZone(zone).catch(() =>
      showToast({ kind: 'error', message: 'We could not save that. Please try again.' }),
    );
  }

  function moveToLocalTime(): void {
    const context = { now: clock.getNow(), doseLogs };
    void saveMedications(
      medications.map((medication) => moveScheduleToZone(medication, timeZone, context)),
      `Your doses move to ${formatZoneName(timeZone)} time`,
    );
  }

  if (medications.length === 0) return null;
  const scheduleZoneName = joinWithAnd([
    ...new Set(medications.map((medication) => formatZoneName(medication.timeZone))),
  ]);
  if (keptInZone === timeZone) {
    if (!showsAnswer) return null;
    return (
      <Notice
        tone="medication"
        icon="airplane"
        message={`Your doses follow ${scheduleZoneName} time.`}
        action={{ label: 'Change this', onPress: () => saveKeptInZone(null) }}
      />
    );
  }

  const example = selectExampleMedication(medications);
  const { keepLabel, moveLabel } = getZoneChoiceLabels(example, timeZone);
  const [time] = example.times;
  const keptInstant = new Date(getScheduledAtMs(today, time, example.timeZone));
  return (
    <SurfaceCard>
      <Stack gap="xxs">
        <StyledText variant="subtitle" role="heading">
          Your time zone changed
        </StyledText>
        <StyledText>{`Your doses stay on ${scheduleZoneName} time until you choose.`}</StyledText>
      </Stack>
      <Stack gap="none">
        <StyledText isBold>{`${example.name}, ${formatTimeOfDay(time)}`}</StyledText>
        <LastTakenText medication={example} data={data} />
      </Stack>
      <Stack gap="none">
        <Divider />
        <ListItem
          icon="home"
          tone="medication"
          title={keepLabel}
          subtitle={`${formatTimeOfDay(getZonedTimeOfDay(keptInstant, timeZone))} here`}
          onPress={() => saveKeptInZone(timeZone)}
        />
        <Divider />
        <ListItem
          icon="airplane"
          tone="medication"
          title={moveLabel}
          subtitle={`${formatTimeOfDay(time)} here`}
          onPress={moveToLocalTime}
        />
        <Divider />
      </Stack>
      <StyledText variant="caption">
        This applies to all your doses. Moving changes the gap between two of them, so ask your
        pharmacist if you are unsure.
      </StyledText>
    </SurfaceCard>
  );
}

import { useEffect, type ReactElement } from 'react';

import { useAccount, useLocalValue } from '../../lib/accounts/useAccount';
import { formatLastTaken } from '../../lib/medications/describeDose';
import { getScheduledAtMs } from '../../lib/medications/doseOccurrences';
import { listTakenDoses } from '../../lib/medications/doseSafety';
import { formatZoneName, joinWithAnd } from '../../lib/medications/formatMedication';
import {
  HOME_TIME_KEPT_IN,
  listOtherZoneMedications,
  moveSchedulesToLocalTime,
} from '../../lib/medications/travel';
import type { Medication } from '../../lib/medications/types';
import type { DoseData } from '../../lib/medications/useDoseData';
import { formatTimeOfDay } from '../../lib/time/formatTime';
import { getZonedTimeOfDay } from '../../lib/time/timeZone';
import { ActionButton } from '../ui/ActionButton';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';
import { useToast } from '../ui/ToastHost';

function TimeComparison({
  medication,
  data,
}: {
  medication: Medication;
  data: DoseData;
}): ReactElement {
  const [lastDose] = listTakenDoses(data.takenDoseIndex, medication);
  const homeTimes = medication.times.map((time) =>
    getZonedTimeOfDay(
      new Date(getScheduledAtMs(data.today, time, medication.timeZone)),
      data.timeZone,
    ),
  );
  return (
    <Stack gap="none">
      <StyledText isBold>{medication.name}</StyledText>
      <StyledText>{`Home time: ${joinWithAnd(homeTimes.map(formatTimeOfDay))} here`}</StyledText>
      <StyledText>{`Local time: ${joinWithAnd(medication.times.map(formatTimeOfDay))} here`}</StyledText>
      {lastDose && (
        <StyledText variant="caption">{formatLastTaken(lastDose, medication, data)}</StyledText>
      )}
    </Stack>
  );
}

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
  const account = useAccount();
  const showToast = useToast();
  const [keptInZone, setKeptInZone] = useLocalValue(HOME_TIME_KEPT_IN);
  const { now, timeZone } = data;
  const medications = listOtherZoneMedications(data.medications, now, timeZone);
  const showSaveError = (): void =>
    showToast({ kind: 'error', message: 'We could not save that. Please try again.' });

  // An answer lasts for one stay, so the next trip to the same zone asks again.
  useEffect(() => {
    if (keptInZone !== null && keptInZone !== timeZone) setKeptInZone(null).catch(() => undefined);
  }, [keptInZone, timeZone, setKeptInZone]);

  if (medications.length === 0) return null;
  const homeZoneName = joinWithAnd([
    ...new Set(medications.map((medication) => formatZoneName(medication.timeZone))),
  ]);
  if (keptInZone === timeZone) {
    if (!showsAnswer) return null;
    return (
      <Notice
        tone="medication"
        icon="airplane"
        message={`Your doses follow ${homeZoneName} time.`}
        action={{
          label: 'Change this',
          onPress: () => void setKeptInZone(null).catch(showSaveError),
        }}
      />
    );
  }

  function moveToLocalTime(): void {
    moveSchedulesToLocalTime(account).then(
      () => showToast({ message: `Your doses move to ${formatZoneName(timeZone)} time` }),
      showSaveError,
    );
  }

  return (
    <SurfaceCard>
      <Row stacksWhenNarrow>
        <IconTile icon="airplane" tone="medication" />
        <StyledText flex variant="subtitle" role="heading">
          Your time zone changed
        </StyledText>
      </Row>
      <StyledText>{`Your phone is on ${formatZoneName(timeZone)} time. Your doses stay on ${homeZoneName} time until you choose.`}</StyledText>
      {medications.map((medication) => (
        <TimeComparison key={medication.id} medication={medication} data={data} />
      ))}
      <StyledText variant="caption">
        Moving changes the gap between two doses. If you are unsure, ask your pharmacist or doctor.
      </StyledText>
      <ActionButton
        label="Keep home time"
        variant="secondary"
        onPress={() => void setKeptInZone(timeZone).catch(showSaveError)}
      />
      <ActionButton label="Move to local time" variant="secondary" onPress={moveToLocalTime} />
    </SurfaceCard>
  );
}

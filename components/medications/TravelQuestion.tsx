import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useAccount, useLocalValue } from '../../lib/accounts/useAccount';
import { formatZoneName, joinWithAnd } from '../../lib/medications/formatMedication';
import { moveScheduleToZone } from '../../lib/medications/scheduleEdits';
import {
  describeZoneChoices,
  HOME_TIME_KEPT_IN,
  listOtherZoneMedications,
  selectExampleMedication,
  type ZoneChoice,
} from '../../lib/medications/travel';
import type { DoseData } from '../../lib/medications/useDoseData';
import { formatTimeOfDay } from '../../lib/time/formatTime';
import { ActionButton } from '../ui/ActionButton';
import { Divider } from '../ui/Divider';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';
import { useToast } from '../ui/ToastHost';
import { LastTakenText } from './LastTakenText';
import { PendingMoveNotice } from './PendingMoveNotice';
import { useSaveWithUndo } from './useSaveWithUndo';

interface TravelQuestionProps {
  data: DoseData;
  /** After the member keeps home time, shows a notice from which the answer can be changed. */
  showsAnswer?: boolean;
}

function ZoneChoiceItem({
  choice,
  onPress,
}: {
  choice: ZoneChoice;
  onPress: () => void;
}): ReactElement {
  return (
    <ListItem
      icon={choice.isHome ? 'home' : 'airplane'}
      tone="medication"
      title={choice.label}
      subtitle={choice.timeText}
      onPress={onPress}
    />
  );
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
  const { now, timeZone, doseLogs } = data;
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

  if (medications.length === 0) return <PendingMoveNotice data={data} />;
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
  const { keep, move, gapText } = describeZoneChoices(example, timeZone, { now, doseLogs });
  return (
    <SurfaceCard>
      <Stack gap="xxs">
        <StyledText variant="subtitle" role="heading">
          Your time zone changed
        </StyledText>
        <StyledText>{`Your doses stay on ${scheduleZoneName} time until you choose.`}</StyledText>
      </Stack>
      <Stack gap="none">
        <StyledText isBold>{`${example.name}, ${formatTimeOfDay(example.times[0])}`}</StyledText>
        <LastTakenText medication={example} data={data} />
      </Stack>
      <Stack gap="none">
        <Divider />
        <ZoneChoiceItem choice={keep} onPress={() => saveKeptInZone(timeZone)} />
        <Divider />
        <ZoneChoiceItem choice={move} onPress={moveToLocalTime} />
        <Divider />
      </Stack>
      <StyledText variant="caption">
        {`This applies to all your doses. Moving makes one gap between doses ${gapText}, so ask your pharmacist if you are unsure.`}
      </StyledText>
      <ActionButton
        isCompact
        variant="text"
        label="Check my emergency number"
        onPress={() => router.push('/settings/region')}
      />
    </SurfaceCard>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDueTime, formatLastTaken } from '../../lib/medications/describeDose';
import type { DoseItem } from '../../lib/medications/doseHistory';
import type { DoseOccurrence } from '../../lib/medications/doseOccurrences';
import { findRecentDose } from '../../lib/medications/doseSafety';
import { formatDoseAmount } from '../../lib/medications/formatMedication';
import type { DoseData } from '../../lib/medications/useDoseData';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { sizes, spacing } from '../../lib/theme/tokens';
import { formatLocalDate } from '../../lib/time/formatTime';
import { HOUR_MS } from '../../lib/time/localDate';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { MISSED_DOSE_ADVICE } from './doseAppearance';
import { DoseListItem } from './DoseListItem';
import { LastTakenText } from './LastTakenText';
import type { OneTapMarking } from './useOneTapMarking';

/** An upcoming dose gets its buttons this early. Before that, only its sheet can mark it. */
const EARLY_MARKING_MS = HOUR_MS;

interface TodayDoseRowProps {
  item: DoseItem;
  data: DoseData;
  marking: OneTapMarking;
  /** A list gives the advice once, on its first missed dose. */
  showsMissedAdvice: boolean;
  onOpen: () => void;
}

function UnmarkedDoseControls({
  item,
  occurrence,
  data,
  marking,
  showsMissedAdvice,
  onOpen,
}: TodayDoseRowProps & { occurrence: DoseOccurrence }): ReactElement | null {
  const { isNarrow } = useTheme();
  const { medication, schedule, scheduledAtMs } = occurrence;
  const nowMs = data.now.getTime();
  const isMissed = item.status === 'missed';
  const hasButtons = scheduledAtMs - nowMs <= EARLY_MARKING_MS;
  const recentDose = findRecentDose(
    occurrence,
    Math.max(nowMs, scheduledAtMs),
    data.takenDoseIndex,
    data.medications,
  );
  // A missed dose has its own advice, so it names a recent dose without the warning.
  const hasWarning = recentDose !== undefined && !isMissed;
  const showsLastTaken = !hasWarning && (recentDose !== undefined || medication.kind !== 'oral');
  const hasPendingAmount =
    (medication.doseAmount !== schedule.doseAmount || medication.doseUnit !== schedule.doseUnit) &&
    medication.startDate > data.today;
  if (!hasButtons && !recentDose && !showsLastTaken && !hasPendingAmount) return null;

  const doseLabel = `${medication.name}, ${formatDueTime(occurrence, data)}`;

  return (
    <Stack style={styles.controls}>
      {(showsLastTaken || hasPendingAmount || showsMissedAdvice) && (
        <Stack gap="xxs" style={[styles.captions, !isNarrow && styles.indented]}>
          {showsLastTaken && <LastTakenText medication={medication} data={data} />}
          {hasPendingAmount && (
            <StyledText variant="caption">
              {`Your change to ${formatDoseAmount(medication.doseAmount, medication.doseUnit)} starts on ${formatLocalDate(medication.startDate, 'EEEE')}.`}
            </StyledText>
          )}
          {showsMissedAdvice && (
            <StyledText variant="caption" color="warning">
              {MISSED_DOSE_ADVICE}
            </StyledText>
          )}
        </Stack>
      )}
      {hasWarning && (
        <Notice
          tone="warning"
          title={formatLastTaken(recentDose, medication, data)}
          message="That is close to this dose. If you are unsure, ask your pharmacist or doctor."
        />
      )}
      {hasButtons && (
        <Row stacksWhenNarrow>
          <ActionButton
            flex
            label="Skip"
            aria-label={`Skip: ${doseLabel}`}
            variant="secondary"
            isDisabled={marking.isDisabled}
            onPress={() => marking.markSkipped(occurrence)}
          />
          <ActionButton
            flex
            label="Mark taken"
            aria-label={`Mark taken: ${doseLabel}`}
            variant={isMissed || recentDose ? 'secondary' : 'primary'}
            isDisabled={marking.isDisabled}
            onPress={isMissed ? onOpen : () => marking.markTakenNow([occurrence])}
          />
        </Row>
      )}
    </Stack>
  );
}

export function TodayDoseRow(props: TodayDoseRowProps): ReactElement {
  const { item, data, onOpen } = props;
  const { occurrence, log } = item;
  return (
    <View>
      <DoseListItem item={item} viewpoint={data} onPress={onOpen} />
      {occurrence && !log && <UnmarkedDoseControls {...props} occurrence={occurrence} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.sm },
  captions: { marginTop: -spacing.xs },
  indented: { paddingLeft: sizes.tile + spacing.sm },
});

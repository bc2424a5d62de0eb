import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../lib/accounts/useAccount';
import { useHasFullHistory } from '../../lib/accounts/useRecords';
import { pullMemberHistory } from '../../lib/coachConsole/createMemberLoader';
import { useRemoteData } from '../../lib/coachConsole/useRemoteData';
import { useIsOnline } from '../../lib/services/ServicesContext';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { spacing } from '../../lib/theme/tokens';
import { VITAL_LABELS } from '../../lib/vitals/vitalRecords';
import { GlucosePanel } from '../glucose/GlucosePanel';
import { DoseHistoryPanel } from '../medications/DoseHistoryPanel';
import { FoodDiary } from '../nutrition/diary/FoodDiary';
import { Notice } from '../ui/Notice';
import { OptionChips } from '../ui/OptionChips';
import { pageStyles } from '../ui/pageStyles';
import { SelectInput } from '../ui/SelectInput';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { ActivityPanel } from '../vitals/ActivityPanel';
import { BloodPressurePanel } from '../vitals/BloodPressurePanel';
import { Hba1cPanel } from '../vitals/Hba1cPanel';
import { StepsPanel } from '../vitals/StepsPanel';
import { WeightPanel } from '../vitals/WeightPanel';

import { ScrollPanel } from './ScrollPanel';

function FoodPanel(): ReactElement {
  return (
    <ScrollPanel>
      <FoodDiary />
    </ScrollPanel>
  );
}

const LOGS = {
  glucose: { label: 'Glucose', Panel: GlucosePanel },
  food: { label: 'Food', Panel: FoodPanel },
  doses: { label: 'Doses', Panel: DoseHistoryPanel },
  weight: { label: VITAL_LABELS.weight, Panel: WeightPanel },
  steps: { label: VITAL_LABELS.steps, Panel: StepsPanel },
  activity: { label: 'Activity', Panel: ActivityPanel },
  bp: { label: VITAL_LABELS.bp, Panel: BloodPressurePanel },
  hba1c: { label: VITAL_LABELS.hba1c, Panel: Hba1cPanel },
};

export type LogName = keyof typeof LOGS;

const LOG_OPTIONS = (Object.keys(LOGS) as LogName[]).map((value) => ({
  value,
  label: LOGS[value].label,
}));

/** Downloads the history behind the recent records, and says so until it is complete. */
function HistoryStatus(): ReactElement | null {
  const account = useAccount();
  const isOnline = useIsOnline();
  const hasFullHistory = useHasFullHistory();
  const { failure, reload } = useRemoteData(
    useCallback(() => pullMemberHistory(account), [account]),
  );
  if (isOnline && !failure) {
    return hasFullHistory ? null : (
      <StyledText variant="caption">Loading older entries…</StyledText>
    );
  }
  return (
    <Notice
      tone="warning"
      message={isOnline ? 'Some entries did not load.' : 'You are offline. Entries may be missing.'}
      action={isOnline ? { label: 'Try again', onPress: reload } : undefined}
    />
  );
}

interface MemberLogsProps {
  logName: LogName;
  onLogChange: (logName: LogName) => void;
}

/** The member's own history screens. Render it inside `MemberScope`. */
export function MemberLogs({ logName, onLogChange }: MemberLogsProps): ReactElement {
  const { Panel } = LOGS[logName];
  const { isNarrow } = useTheme();
  const pickerProps = {
    label: 'Log',
    isLabelHidden: true,
    options: LOG_OPTIONS,
    value: logName,
    onChange: onLogChange,
  };
  return (
    <>
      <Stack gap="xs" style={[pageStyles.column, styles.header]}>
        {/* With large text the sections above are chips too, and two such rows read as one. */}
        {isNarrow ? (
          <SelectInput {...pickerProps} />
        ) : (
          <OptionChips {...pickerProps} layout="scroll" />
        )}
        <HistoryStatus />
      </Stack>
      <Panel />
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.xs } });

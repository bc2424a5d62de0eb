import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '../../lib/accounts/useAccount';
import { spacing } from '../../lib/theme/tokens';
import { VITAL_LABELS } from '../../lib/vitals/vitalRecords';
import { GlucosePanel } from '../glucose/GlucosePanel';
import { OptionChips } from '../ui/OptionChips';
import { pageStyles } from '../ui/pageStyles';

import { ActivityPanel } from './ActivityPanel';
import { BloodPressurePanel } from './BloodPressurePanel';
import { Hba1cPanel } from './Hba1cPanel';
import { StepsPanel } from './StepsPanel';
import { listVitalsTabs, type VitalsTab } from './vitalRoutes';
import { WeightPanel } from './WeightPanel';

const TAB_LABELS: Record<VitalsTab, string> = {
  ...VITAL_LABELS,
  glucose: 'Glucose',
  activity: 'Activity',
};

const PANELS: Record<VitalsTab, ComponentType> = {
  glucose: GlucosePanel,
  weight: WeightPanel,
  hba1c: Hba1cPanel,
  bp: BloodPressurePanel,
  steps: StepsPanel,
  activity: ActivityPanel,
};

interface VitalsTabsProps {
  tab: VitalsTab;
  onTabChange: (tab: VitalsTab) => void;
}

/** The tab chips and the selected tab's list, for `PageContainer` in list mode. */
export function VitalsTabs({ tab, onTabChange }: VitalsTabsProps): ReactElement {
  const { hasMeter } = useProfile();
  const Panel = PANELS[tab];
  return (
    <>
      <View style={[pageStyles.column, styles.tabs]}>
        <OptionChips
          label="Measure"
          isLabelHidden
          layout="scroll"
          options={listVitalsTabs(hasMeter).map((value) => ({ value, label: TAB_LABELS[value] }))}
          value={tab}
          onChange={onTabChange}
        />
      </View>
      <Panel />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

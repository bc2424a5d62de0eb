import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/theme/tokens';
import { VITAL_LABELS } from '../../lib/vitals/vitalRecords';
import { GlucosePanel } from '../glucose/GlucosePanel';
import type { Option } from '../ui/option';
import { OptionChips } from '../ui/OptionChips';
import { pageStyles } from '../ui/pageStyles';

import { ActivityPanel } from './ActivityPanel';
import { BloodPressurePanel } from './BloodPressurePanel';
import { Hba1cPanel } from './Hba1cPanel';
import { StepsPanel } from './StepsPanel';
import type { VitalsTab } from './vitalRoutes';
import { WeightPanel } from './WeightPanel';

export const VITALS_TAB_OPTIONS: readonly Option<VitalsTab>[] = [
  { value: 'glucose', label: 'Glucose' },
  { value: 'weight', label: VITAL_LABELS.weight },
  { value: 'hba1c', label: VITAL_LABELS.hba1c },
  { value: 'bp', label: VITAL_LABELS.bp },
  { value: 'steps', label: VITAL_LABELS.steps },
  { value: 'activity', label: 'Activity' },
];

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
  const Panel = PANELS[tab];
  return (
    <>
      <View style={[pageStyles.column, styles.tabs]}>
        <OptionChips
          label="Measure"
          isLabelHidden
          layout="scroll"
          options={VITALS_TAB_OPTIONS}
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

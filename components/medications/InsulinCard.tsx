import type { ReactElement } from 'react';

import { sumInsulinByDate, type InsulinTotals } from '../../lib/medications/doseHistory';
import { listInsulinTotals } from '../../lib/medications/formatMedication';
import type { Medication } from '../../lib/medications/types';
import type { DoseData } from '../../lib/medications/useDoseData';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { ActionButton } from '../ui/ActionButton';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StatValue } from '../ui/StatValue';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';
import { LastTakenText } from './LastTakenText';

const NO_UNITS: InsulinTotals = { basalUnits: 0, mealtimeUnits: 0, premixedUnits: 0 };

interface InsulinCardProps {
  insulins: readonly Medication[];
  data: DoseData;
  onLogDose: (medication: Medication) => void;
}

export function InsulinCard({ insulins, data, onLogDose }: InsulinCardProps): ReactElement {
  const { isNarrow } = useTheme();
  const totals = sumInsulinByDate(data.doseLogs).get(data.today) ?? NO_UNITS;
  const shownTotals = listInsulinTotals(totals).filter(
    ({ kind, units }) => units > 0 || insulins.some((insulin) => insulin.kind === kind),
  );
  return (
    <SurfaceCard>
      <Row wraps justify="around">
        {shownTotals.map(({ label, units }) => (
          <StatValue
            key={label}
            value={String(units)}
            unit={units === 1 ? 'unit' : 'units'}
            label={`${label} today`}
            color="medication"
          />
        ))}
      </Row>
      {insulins.map((insulin) => (
        <Stack key={insulin.id}>
          <Divider />
          <Row stacksWhenNarrow>
            <Stack gap="none" flex={!isNarrow}>
              <StyledText isBold>{insulin.name}</StyledText>
              <LastTakenText medication={insulin} data={data} />
            </Stack>
            <ActionButton
              isCompact
              variant="secondary"
              label="Log"
              aria-label={`Log dose: ${insulin.name}`}
              onPress={() => onLogDose(insulin)}
            />
          </Row>
        </Stack>
      ))}
    </SurfaceCard>
  );
}

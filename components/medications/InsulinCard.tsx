import type { ReactElement } from 'react';

import { sumInsulinTakenOn } from '../../lib/medications/doseHistory';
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

interface InsulinCardProps {
  insulins: readonly Medication[];
  data: DoseData;
  onLogDose: (medication: Medication) => void;
}

export function InsulinCard({ insulins, data, onLogDose }: InsulinCardProps): ReactElement {
  const { isNarrow } = useTheme();
  const totals = listInsulinTotals(sumInsulinTakenOn(data.today, data.doseLogs, data.timeZone));
  return (
    <SurfaceCard>
      {totals.length > 0 && (
        <Row wraps justify="around">
          {totals.map(({ label, units }) => (
            <StatValue
              key={label}
              value={String(units)}
              unit={units === 1 ? 'unit' : 'units'}
              label={`${label} today`}
              color="medication"
            />
          ))}
        </Row>
      )}
      {insulins.map((insulin, index) => (
        <Stack key={insulin.id}>
          {(index > 0 || totals.length > 0) && <Divider />}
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

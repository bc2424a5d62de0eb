import type { ReactElement } from 'react';

import { useMemberProfile } from '../../lib/accounts/useAccount';
import { formatGlucoseValue, GLUCOSE_UNIT_LABELS } from '../../lib/glucose/glucoseUnits';
import { formatHba1cValue, HBA1C_UNIT_LABELS } from '../../lib/vitals/hba1c';
import { formatWeightValue } from '../../lib/vitals/weightUnits';
import { Row } from '../ui/Row';
import { StatValue } from '../ui/StatValue';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

const EXAMPLE = { glucoseMgdl: 110, weightKg: 80, hba1cPercent: 6.5 };

/** Example values, so that a member can recognise the unit of their meter, scale or lab report. */
export function UnitsPreview(): ReactElement {
  const { glucoseUnit, weightUnit, hba1cUnit } = useMemberProfile();
  return (
    <SurfaceCard>
      <StyledText variant="caption" align="center">
        Examples in your units
      </StyledText>
      <Row wraps justify="around" align="start">
        <StatValue
          color="brand"
          value={formatGlucoseValue(EXAMPLE.glucoseMgdl, glucoseUnit)}
          label={GLUCOSE_UNIT_LABELS[glucoseUnit]}
        />
        <StatValue
          color="weight"
          value={formatWeightValue(EXAMPLE.weightKg, weightUnit)}
          label={weightUnit}
        />
        <StatValue
          color="activity"
          value={formatHba1cValue(EXAMPLE.hba1cPercent, hba1cUnit)}
          label={`${HBA1C_UNIT_LABELS[hba1cUnit]} HbA1c`}
        />
      </Row>
    </SurfaceCard>
  );
}

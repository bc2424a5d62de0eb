import type { ReactElement } from 'react';

import type { GlucoseUnit } from '../../lib/api/generated';
import { GLUCOSE_UNIT_LABELS, parseGlucose } from '../../lib/glucose/glucoseUnits';
import { useGuidance } from '../../lib/glucose/useGlucose';
import { ActionButton } from '../ui/ActionButton';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

interface UnitCheckProps {
  valueText: string;
  /** Adds a button for each unit in which `valueText` is a valid reading. */
  onConfirm?: (valueMgdl: number) => void;
}

/** Guidance for both readings of a number that is low in mg/dL and very high in mmol/L. */
export function UnitCheck({ valueText, onConfirm }: UnitCheckProps): ReactElement {
  const { entry } = useGuidance().text;

  function renderCase(unit: GlucoseUnit): ReactElement {
    const [{ title, text }, tone] =
      unit === 'mgdl' ? ([entry.ifMgdl, 'low'] as const) : ([entry.ifMmol, 'veryHigh'] as const);
    const result = parseGlucose(valueText, unit);
    return (
      <SurfaceCard tone={tone}>
        <StyledText isBold color={tone}>
          {title}
        </StyledText>
        <StyledText>{text}</StyledText>
        {onConfirm && result.isValid && (
          <ActionButton
            label={`Save as ${valueText.trim()} ${GLUCOSE_UNIT_LABELS[unit]}`}
            variant="secondary"
            onPress={() => onConfirm(result.value)}
          />
        )}
      </SurfaceCard>
    );
  }

  return (
    <>
      <StyledText>{entry.unitCheck.text}</StyledText>
      {renderCase('mgdl')}
      {renderCase('mmol')}
    </>
  );
}

import type { ReactElement } from 'react';

import type { GlucoseUnit, OffScaleDisplay } from '../../lib/api/generated';
import { findEntryWarning } from '../../lib/glucose/glucoseEntry';
import { useGuidance } from '../../lib/glucose/useGlucose';
import { Notice } from '../ui/Notice';
import { StyledText } from '../ui/StyledText';

import { UnitCheck } from './UnitCheck';

interface EntryAdviceProps {
  valueText: string;
  unit: GlucoseUnit;
  onOpenGuidance: (display: OffScaleDisplay) => void;
}

/** Safety advice for a refused entry, in case the meter really shows that number. */
export function EntryAdvice({
  valueText,
  unit,
  onOpenGuidance,
}: EntryAdviceProps): ReactElement | null {
  const { entry } = useGuidance().text;
  const warning = findEntryWarning(valueText, unit);
  if (!warning) return null;
  const otherUnitNotice = <Notice icon="swap-horizontal" message={entry.otherUnit} />;

  if (warning.kind === 'ambiguousUnit') {
    return (
      <>
        <StyledText isBold role="heading">
          {entry.unitCheck.title}
        </StyledText>
        <UnitCheck valueText={valueText} />
        {otherUnitNotice}
      </>
    );
  }
  const isBelow = warning.kind === 'belowRange';
  return (
    <>
      {warning.fitsOtherUnit && otherUnitNotice}
      <Notice
        tone={isBelow ? 'low' : 'veryHigh'}
        icon="warning"
        title={entry[warning.kind].title}
        message={entry[warning.kind].text}
        action={{
          label: 'See what to do',
          onPress: () => onOpenGuidance(isBelow ? 'lo' : 'hi'),
        }}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import {
  getContextLabel,
  OFF_SCALE_LABELS,
  type OffScaleReading,
} from '../../lib/glucose/meterReading';
import { ActionButton } from '../ui/ActionButton';
import { PageContainer } from '../ui/PageContainer';
import { StatValue } from '../ui/StatValue';
import { SurfaceCard } from '../ui/SurfaceCard';

import { getGlucoseStatus } from './glucoseStatus';
import { ReadingDetailFields } from './ReadingDetailFields';
import { useGlucoseForm } from './useGlucoseForm';

/** Edits the time and note of a LO or HI. */
export function OffScaleEditForm({ original }: { original: OffScaleReading }): ReactElement {
  const { form, saveResult, removeMeterReading } = useGlucoseForm(original);
  const { tone } = getGlucoseStatus(original);
  return (
    <PageContainer
      title="Edit reading"
      footer={
        <ActionButton
          label="Save reading"
          icon="checkmark"
          isLoading={form.formState.isSubmitting}
          onPress={form.handleSubmit(() => saveResult({ display: original.display }))}
        />
      }
    >
      <SurfaceCard>
        <StatValue
          variant="hero"
          color={tone}
          value={OFF_SCALE_LABELS[original.display]}
          label={getContextLabel(original)}
        />
      </SurfaceCard>
      <ReadingDetailFields control={form.control} original={original} />
      <ActionButton
        label="Delete reading"
        icon="trash-outline"
        variant="dangerText"
        onPress={() => removeMeterReading(original)}
      />
    </PageContainer>
  );
}

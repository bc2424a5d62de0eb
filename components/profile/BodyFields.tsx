import type { ReactElement, ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { parseHeightCm, parseHeightFeet, parseInches } from '../../lib/accounts/height';
import {
  isMaternityRelevant,
  parseBirthYear,
  type ProfileFormValues,
} from '../../lib/accounts/profileForm';
import { useProfile } from '../../lib/accounts/useAccount';
import { getValidationResult } from '../../lib/input/parseNumber';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { useToday } from '../../lib/time/useClock';
import { parseWeight } from '../../lib/vitals/weightUnits';
import { FieldFrame } from '../ui/FieldFrame';
import { FormNumberInput, FormOptionChips } from '../ui/FormFields';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stack } from '../ui/Stack';

import {
  HEIGHT_UNIT_OPTIONS,
  MATERNITY_OPTIONS,
  SEX_OPTIONS,
  WEIGHT_UNIT_OPTIONS,
} from './profileOptions';

function HeightFields(): ReactElement {
  const { control } = useFormContext<ProfileFormValues>();
  const { heightCm } = useProfile();
  if (useWatch({ control, name: 'heightUnit' }) === 'cm') {
    return (
      <FormNumberInput
        key="heightCm"
        control={control}
        name="heightCm"
        rules={{
          validate: (text, { heightUnit }) =>
            heightUnit !== 'cm' || getValidationResult(parseHeightCm(text)),
        }}
        label="Height"
        unit="cm"
      />
    );
  }
  return (
    <>
      <FormNumberInput
        control={control}
        name="heightFeet"
        rules={{
          validate: (text, { heightUnit, heightInches }) =>
            heightUnit === 'cm' ||
            getValidationResult(parseHeightFeet(text, heightInches, heightCm)),
        }}
        label="Height in feet"
        unit="ft"
        isInteger
      />
      <FormNumberInput
        control={control}
        name="heightInches"
        rules={{
          validate: (text, { heightUnit }) =>
            heightUnit === 'cm' || getValidationResult(parseInches(text)),
        }}
        label="And inches"
        unit="in"
      />
    </>
  );
}

function UnitRow({
  unitControl,
  children,
}: {
  unitControl: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <Row stacksWhenNarrow align="start">
      <Stack flex={!isNarrow} gap="md">
        {children}
      </Stack>
      {unitControl && (
        <Stack flex={!isNarrow}>
          <FieldFrame label="Unit" isLabelHidden={isNarrow}>
            {unitControl}
          </FieldFrame>
        </Stack>
      )}
    </Row>
  );
}

/** `isOnboarding` adds the unit choices, which otherwise are in Settings. */
export function BodyFields({ isOnboarding = false }: { isOnboarding?: boolean }): ReactElement {
  const { control, setValue } = useFormContext<ProfileFormValues>();
  const [heightUnit, weightUnit, sex, birthYear, maternityStatus] = useWatch({
    control,
    name: ['heightUnit', 'weightUnit', 'sex', 'birthYear', 'maternityStatus'],
  });
  const { startWeightKg } = useProfile();
  const currentYear = Number(useToday().slice(0, 4));
  const canBePregnant = isMaternityRelevant({ sex, birthYear, maternityStatus }, currentYear);
  return (
    <>
      <UnitRow
        unitControl={
          isOnboarding && (
            <SegmentedControl
              label="Height unit"
              options={HEIGHT_UNIT_OPTIONS}
              value={heightUnit}
              onChange={(unit) => setValue('heightUnit', unit)}
            />
          )
        }
      >
        <HeightFields />
      </UnitRow>
      <UnitRow
        unitControl={
          isOnboarding && (
            <SegmentedControl
              label="Weight unit"
              options={WEIGHT_UNIT_OPTIONS}
              value={weightUnit}
              onChange={(unit) => setValue('weightUnit', unit)}
            />
          )
        }
      >
        <FormNumberInput
          control={control}
          name="startWeight"
          rules={{
            validate: (text, values) =>
              getValidationResult(parseWeight(text, values.weightUnit, startWeightKg)),
          }}
          label={isOnboarding ? 'Weight today' : 'Starting weight'}
          hint={isOnboarding ? undefined : 'Your goal is worked out from this.'}
          unit={weightUnit}
        />
      </UnitRow>
      <FormNumberInput
        control={control}
        name="birthYear"
        rules={{ validate: (text) => getValidationResult(parseBirthYear(text, currentYear)) }}
        label="Year of birth"
        isInteger
      />
      <FormOptionChips
        control={control}
        name="sex"
        rules={{ required: 'Choose one. It sets your first carb target.' }}
        label="Sex"
        layout="fill"
        options={SEX_OPTIONS}
      />
      {canBePregnant && (
        <FormOptionChips
          control={control}
          name="maternityStatus"
          label="Pregnant or breastfeeding?"
          layout="fill"
          options={MATERNITY_OPTIONS}
        />
      )}
      {canBePregnant && maternityStatus === 'pregnant' && (
        <Notice
          tone="warning"
          title="Pregnancy has its own targets"
          message="The glucose ranges in this app are not the ones for pregnancy. Follow the targets from your care team."
        />
      )}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useForm, useWatch, type Resolver } from 'react-hook-form';

import { useAccount } from '../../../lib/accounts/useAccount';
import {
  formatCustomFoodText,
  MAX_FOOD_NAME_LENGTH,
  MAX_SERVING_LABEL_LENGTH,
  parseCustomFood,
  type CustomFoodRecord,
  type CustomFoodText,
} from '../../../lib/nutrition/customFoods';
import { useTheme } from '../../../lib/theme/ThemeProvider';
import { useDeleteRecord } from '../../records/useDeleteRecord';
import { ActionButton } from '../../ui/ActionButton';
import { FormNumberInput, FormOptionChips, FormTextInput } from '../../ui/FormFields';
import { PageContainer } from '../../ui/PageContainer';
import { navigateBack } from '../../ui/PageHeader';
import { Row } from '../../ui/Row';
import { SectionLabel } from '../../ui/SectionLabel';
import { Stack } from '../../ui/Stack';
import { StyledText } from '../../ui/StyledText';
import { useToast } from '../../ui/ToastHost';
import { useDiscardGuard } from '../../ui/useDiscardGuard';

type CustomFoodFields = Omit<CustomFoodRecord, 'id'>;

const BASIS_OPTIONS = [
  { value: 'serving', label: 'Per serving' },
  { value: 'per100g', label: 'Per 100\u00a0g' },
];

const OPTIONAL_FIELD_ROWS = [
  [
    { name: 'kcal', label: 'Energy', unit: 'kcal' },
    { name: 'fiberG', label: 'Fibre', unit: 'g' },
  ],
  [
    { name: 'proteinG', label: 'Protein', unit: 'g' },
    { name: 'fatG', label: 'Fat', unit: 'g' },
  ],
] as const;

const resolveCustomFood: Resolver<CustomFoodText, unknown, CustomFoodFields> = (text) => {
  const { food, errors } = parseCustomFood(text);
  if (food) return { values: food, errors: {} };
  const entries = Object.entries(errors).map(([name, message]) => [
    name,
    { type: 'rule', message },
  ]);
  return { values: {}, errors: Object.fromEntries(entries) };
};

interface CustomFoodFormProps {
  /** Absent for a new food. */
  food?: CustomFoodRecord;
  suggestedName?: string;
}

export function CustomFoodForm({ food, suggestedName }: CustomFoodFormProps): ReactElement {
  const { store, services } = useAccount();
  const showToast = useToast();
  const deleteFood = useDeleteRecord('customFoods', 'Food deleted. Your diary keeps its entries.');
  const [id] = useState(() => food?.id ?? services.createId());
  const { control, handleSubmit, formState } = useForm({
    defaultValues: formatCustomFoodText(
      food ?? { name: suggestedName?.slice(0, MAX_FOOD_NAME_LENGTH) },
    ),
    resolver: resolveCustomFood,
  });
  const isPer100g = useWatch({ control, name: 'nutrientBasis' }) === 'per100g';
  const { isNarrow } = useTheme();
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  function closeForm(): void {
    allowLeave();
    navigateBack();
  }

  const saveFood = handleSubmit(async (fields) => {
    try {
      await store.saveRecord('customFoods', { id, ...fields });
    } catch {
      showToast({ kind: 'error', message: 'We could not save that. Please try again.' });
      return;
    }
    showToast({ message: 'Saved to My foods' });
    closeForm();
  });

  return (
    <PageContainer
      title={food ? 'Edit my food' : 'Add my own food'}
      footer={
        <ActionButton
          label="Save food"
          icon="checkmark"
          isLoading={formState.isSubmitting}
          onPress={saveFood}
        />
      }
    >
      <FormTextInput control={control} name="name" label="Name" maxLength={MAX_FOOD_NAME_LENGTH} />
      <FormTextInput
        control={control}
        name="servingLabel"
        label="One serving is"
        hint="For example 1 bowl or 2 biscuits"
        maxLength={MAX_SERVING_LABEL_LENGTH}
      />
      <FormNumberInput control={control} name="servingG" label="Serving weight" unit="g" />
      <FormOptionChips
        control={control}
        name="nutrientBasis"
        label="The label’s figures are"
        options={BASIS_OPTIONS}
      />
      <FormNumberInput
        control={control}
        name="carbsG"
        label="Total carbs"
        hint={isPer100g ? 'In 100\u00a0g. We work out your serving.' : 'In one serving'}
        unit="g"
      />
      <SectionLabel>Optional</SectionLabel>
      {OPTIONAL_FIELD_ROWS.map((fields) => (
        <Row key={fields[0].name} stacksWhenNarrow align="start">
          {fields.map((field) => (
            <Stack key={field.name} flex={!isNarrow}>
              <FormNumberInput control={control} {...field} />
            </Stack>
          ))}
        </Row>
      ))}
      {food && (
        <>
          <StyledText variant="caption">Changes do not affect meals you already logged.</StyledText>
          <ActionButton
            label="Delete food"
            icon="trash-outline"
            variant="dangerText"
            onPress={async () => (await deleteFood(food)) && closeForm()}
          />
        </>
      )}
    </PageContainer>
  );
}

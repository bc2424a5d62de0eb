import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { listIngredients } from '../../lib/medications/drugList';
import { joinWithAnd, KIND_LABELS } from '../../lib/medications/formatMedication';
import { getIngredientChoices } from '../../lib/medications/ingredientChoices';
import type { MedicationFormValues } from '../../lib/medications/medicationForm';
import { MAX_NAME_LENGTH, validateName } from '../../lib/medications/medicationRules';
import { searchDrugs, type DrugSuggestion } from '../../lib/medications/searchDrugs';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { TextInputField } from '../ui/TextInputField';
import { IngredientQuestion } from './IngredientQuestion';

interface DrugNameFieldProps {
  control: Control<MedicationFormValues>;
  isTablet: boolean;
  onNameChange: (name: string) => void;
}

function describeSuggestion({ name, product }: DrugSuggestion): string {
  if (name !== product.names[0]) return product.names[0];
  return product.kind ? KIND_LABELS[product.kind] : '';
}

function describeIngredients(name: string, isTablet: boolean): string | undefined {
  if (name.trim() === '') return 'Start typing, for example metformin, then pick it from the list.';
  const ingredients = listIngredients(name);
  if (ingredients.length === 0)
    return `Not in our list, and that is fine.${isTablet ? ' If it is for diabetes, add its ingredients.' : ''}`;
  if (ingredients.every((ingredient) => name.toLowerCase().includes(ingredient))) return undefined;
  return `Contains ${joinWithAnd(ingredients)}. Check this against the box.`;
}

export function DrugNameField({
  control,
  isTablet,
  onNameChange,
}: DrugNameFieldProps): ReactElement {
  const {
    field: { ref, value: name, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'name', rules: { validate: validateName } });
  const [isSuggesting, setIsSuggesting] = useState(false);
  const suggestions = isSuggesting ? searchDrugs(name.slice(0, MAX_NAME_LENGTH)) : [];
  // The hint ignores the chosen ingredients, so that a tap does not move the chips below it.
  const { brandName } = getIngredientChoices(name);
  const isPrefixOfSuggestion = suggestions.some((suggestion) =>
    suggestion.name.toLowerCase().startsWith(name.trim().toLowerCase()),
  );

  function changeName(nextName: string, isTyped: boolean): void {
    onChange(nextName);
    onNameChange(nextName);
    setIsSuggesting(isTyped);
    if (!isTyped) Keyboard.dismiss();
  }

  return (
    <>
      <TextInputField
        ref={ref}
        label="Name"
        value={name}
        onChangeText={(text) => changeName(text, true)}
        onBlur={onBlur}
        onSubmitEditing={() => setIsSuggesting(false)}
        autoCorrect={false}
        autoCapitalize="sentences"
        returnKeyType="done"
        error={fieldState.error?.message}
        hint={suggestions.length > 0 ? undefined : describeIngredients(brandName, isTablet)}
      />
      {suggestions.length > 0 && (
        <ListCard>
          {suggestions.map((suggestion) => (
            <ListItem
              key={suggestion.name}
              title={suggestion.name}
              subtitle={describeSuggestion(suggestion)}
              hasChevron={false}
              onPress={() => changeName(suggestion.name, false)}
            />
          ))}
          {!suggestions.some(
            (suggestion) => suggestion.name.toLowerCase() === name.trim().toLowerCase(),
          ) && (
            <ListItem
              title={`Keep “${name.trim()}”`}
              subtitle="Use my own words"
              hasChevron={false}
              onPress={() => changeName(name, false)}
            />
          )}
        </ListCard>
      )}
      {isTablet && !isPrefixOfSuggestion && (
        <IngredientQuestion
          name={name}
          hasSuggestions={suggestions.length > 0}
          onNameChange={(nextName) => changeName(nextName, false)}
        />
      )}
    </>
  );
}

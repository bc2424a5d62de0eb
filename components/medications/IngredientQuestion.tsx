import { useState, type ReactElement } from 'react';

import {
  formatNameWithIngredients,
  getIngredientChoices,
} from '../../lib/medications/ingredientChoices';
import { ActionButton } from '../ui/ActionButton';
import { MultiOptionChips } from '../ui/MultiOptionChips';
import { Row } from '../ui/Row';

interface IngredientQuestionProps {
  name: string;
  /** A name with suggestions is probably a typo, so it gets no optional question. */
  hasSuggestions: boolean;
  onNameChange: (name: string) => void;
}

/** Low and high guidance depends on the ingredients, so an unknown tablet asks for them. */
export function IngredientQuestion({
  name,
  hasSuggestions,
  onNameChange,
}: IngredientQuestionProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const { brandName, options, chosenIngredients, need } = getIngredientChoices(name);
  if (need === 'none' || (need === 'optional' && hasSuggestions)) return null;
  if (need === 'optional' && !isExpanded) {
    return (
      <Row>
        <ActionButton
          isCompact
          variant="secondary"
          icon="add"
          label="Add ingredients"
          onPress={() => setIsExpanded(true)}
        />
      </Row>
    );
  }
  return (
    <MultiOptionChips
      label="Which of these does the box list?"
      hint="Tap each one. Our advice about lows and highs depends on it."
      layout="fill"
      options={options.map((value) => ({ value, label: value[0].toUpperCase() + value.slice(1) }))}
      values={chosenIngredients}
      onChange={(ingredients) => onNameChange(formatNameWithIngredients(brandName, ingredients))}
    />
  );
}

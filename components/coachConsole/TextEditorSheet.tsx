import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { validateCoachText } from '../../lib/coachConsole/useCoachTexts';
import { sizes } from '../../lib/theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { BottomSheet } from '../ui/BottomSheet';
import { FormTextInput } from '../ui/FormFields';

interface TextEditorSheetProps {
  title: string;
  label: string;
  initialText: string;
  onSave: (text: string) => Promise<void>;
  /** Receives what is typed, so that the caller can keep it. */
  onClose: (text: string) => void;
}

export function TextEditorSheet(props: TextEditorSheetProps): ReactElement {
  const { title, label, initialText, onSave, onClose } = props;
  const form = useForm({ defaultValues: { text: initialText } });
  return (
    <BottomSheet
      isOpen
      title={title}
      onClose={() => onClose(form.getValues('text'))}
      footer={
        <ActionButton
          icon="checkmark"
          label="Save"
          isLoading={form.formState.isSubmitting}
          onPress={form.handleSubmit(({ text }) => onSave(text.trim()))}
        />
      }
    >
      <FormTextInput
        control={form.control}
        name="text"
        rules={{ validate: validateCoachText }}
        label={label}
        multiline
        autoFocus
        style={styles.input}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ input: { minHeight: sizes.control * 2.5 } });

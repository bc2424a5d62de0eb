import { useState, type ReactElement, type ReactNode } from 'react';
import { Image, Linking, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Conversation } from '../../lib/chat/createConversation';
import {
  countMessageCharacters,
  MAX_MESSAGE_LENGTH,
  validateMessage,
} from '../../lib/chat/messageText';
import type { ImageOrigin } from '../../lib/services/ImageSource';
import { useServices } from '../../lib/services/ServicesContext';
import { radius, sizes, spacing } from '../../lib/theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { useConfirm } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { pageStyles } from '../ui/pageStyles';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { useToast } from '../ui/ToastHost';

import { MessageInput } from './MessageInput';

/** The composer is pinned, so an unlimited text scale would leave no room for the messages. */
const MAX_TEXT_SCALE = 1.3;

export interface MessageComposerProps {
  conversation: Conversation;
  /** Renders a control above the input. `insertText` appends to the draft, as for a saved reply. */
  renderAccessory?: (insertText: (text: string) => void) => ReactNode;
}

export function MessageComposer({
  conversation: { outbox },
  renderAccessory,
}: MessageComposerProps): ReactElement {
  const { imageSource } = useServices();
  const showToast = useToast();
  const confirm = useConfirm();
  const { draft, hasStorageError } = useStore(outbox.state);
  const [isChoosingOrigin, setIsChoosingOrigin] = useState(false);
  const validationError = validateMessage(draft.text, draft.image !== null);
  const isTooLong = validationError === 'message_too_long';

  function insertText(text: string): void {
    outbox.updateDraft({ text: `${outbox.state.getState().draft.text.trim()} ${text}`.trim() });
  }

  async function offerCameraSettings(): Promise<void> {
    const shouldOpenSettings = await confirm({
      title: 'The camera is turned off',
      message: 'Allow Steadyleaf to use the camera in your phone’s settings, or choose a photo.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await Linking.openSettings();
  }

  async function attachPhoto(origin: ImageOrigin): Promise<void> {
    setIsChoosingOrigin(false);
    try {
      const result = await imageSource.pickImage(origin);
      if (result.status === 'picked') outbox.updateDraft({ image: result.image });
      if (result.status === 'denied') await offerCameraSettings();
    } catch {
      showToast({ kind: 'error', message: 'We could not open that photo. Please try another.' });
    }
  }

  return (
    <Stack gap="xs" style={[pageStyles.column, styles.composer]}>
      {renderAccessory?.(insertText)}
      {/* Not a modal sheet: iOS cannot present the picker while a modal is closing. */}
      {isChoosingOrigin && (
        <Row stacksWhenNarrow gap="xs" style={styles.tray}>
          <ActionButton
            flex
            isCompact
            variant="secondary"
            label="Take a photo"
            onPress={() => attachPhoto('camera')}
          />
          <ActionButton
            flex
            isCompact
            variant="secondary"
            label="Choose a photo"
            onPress={() => attachPhoto('library')}
          />
        </Row>
      )}
      {draft.image && (
        <Row style={styles.tray}>
          <Image source={{ uri: draft.image.uri }} style={styles.preview} />
          <StyledText flex variant="caption" maxScale={MAX_TEXT_SCALE}>
            Photo ready to send
          </StyledText>
          <IconButton
            icon="close-circle"
            label="Remove photo"
            color="textSecondary"
            onPress={() => outbox.updateDraft({ image: null })}
          />
        </Row>
      )}
      {isTooLong && (
        <StyledText isBold role="alert" variant="caption" color="danger" maxScale={MAX_TEXT_SCALE}>
          That is a little long. Remove {countMessageCharacters(draft.text) - MAX_MESSAGE_LENGTH} of
          its characters, or send it in two parts.
        </StyledText>
      )}
      {hasStorageError && (
        <StyledText isBold role="alert" variant="caption" color="danger" maxScale={MAX_TEXT_SCALE}>
          We could not save your message on this phone. Keep the app open until it is sent.
        </StyledText>
      )}
      <Row gap="xs" align="end">
        <View style={styles.photoButton}>
          <IconButton
            icon={isChoosingOrigin ? 'close' : 'camera-outline'}
            label={isChoosingOrigin ? 'Close photo options' : 'Add a photo'}
            onPress={() => setIsChoosingOrigin(!isChoosingOrigin)}
          />
        </View>
        <MessageInput
          value={draft.text}
          hasError={isTooLong}
          onChangeText={(text) => outbox.updateDraft({ text })}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label="Send"
          isDisabled={validationError !== null}
          onPress={outbox.sendDraft}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  composer: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  tray: { paddingBottom: spacing.xs },
  preview: { width: sizes.largeTile, height: sizes.largeTile, borderRadius: radius.small },
  photoButton: { height: sizes.control, justifyContent: 'center', marginLeft: -spacing.sm },
});

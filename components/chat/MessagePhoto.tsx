import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';

import { usePhoto } from '../../lib/chat/usePhoto';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { Icon } from '../ui/Icon';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { Touchable } from '../ui/Touchable';

import { PhotoViewer } from './PhotoViewer';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

/** Crops a very tall or wide photo in the thread. The viewer shows all of it. */
export function getPhotoFrameStyle(aspectRatio: number): { width: '100%'; aspectRatio: number } {
  return {
    width: '100%',
    aspectRatio: Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, aspectRatio)),
  };
}

interface MessagePhotoProps {
  imageUrl: string;
  aspectRatio: number;
}

export function MessagePhoto({ imageUrl, aspectRatio }: MessagePhotoProps): ReactElement {
  const { colors } = useTheme();
  const { uri, hasError, retry } = usePhoto(imageUrl, 'thumbnail');
  const [isEnlarged, setIsEnlarged] = useState(false);
  const frameStyle = [getPhotoFrameStyle(aspectRatio), { backgroundColor: colors.cardMuted }];

  if (hasError) {
    return (
      <Touchable onPress={retry} style={frameStyle}>
        <Stack flex gap="xs" padding="sm" align="center" justify="center">
          <Icon name="image-outline" size="xl" color="textSecondary" />
          <StyledText variant="caption" align="center" maxScale={1.3}>
            The photo did not load. Tap to try again.
          </StyledText>
        </Stack>
      </Touchable>
    );
  }
  if (!uri) {
    return (
      <Stack justify="center" style={frameStyle}>
        <ActivityIndicator color={colors.brand} aria-label="Loading the photo" />
      </Stack>
    );
  }
  return (
    <>
      <Touchable aria-label="Enlarge photo" onPress={() => setIsEnlarged(true)} style={frameStyle}>
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      </Touchable>
      {isEnlarged && (
        <PhotoViewer imageUrl={imageUrl} thumbnailUri={uri} onClose={() => setIsEnlarged(false)} />
      )}
    </>
  );
}

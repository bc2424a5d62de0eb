import { useState, type ReactElement } from 'react';
import { Image, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePhoto } from '../../lib/chat/usePhoto';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { ActionButton } from '../ui/ActionButton';
import { IconButton } from '../ui/IconButton';
import { PageHeader } from '../ui/PageHeader';
import { Row } from '../ui/Row';

const ZOOM_SCALE = 2.5;

interface PhotoViewerProps {
  imageUrl: string;
  /** Shown until the full photo has loaded, and instead of it offline. */
  thumbnailUri: string;
  onClose: () => void;
}

export function PhotoViewer({ imageUrl, thumbnailUri, onClose }: PhotoViewerProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { uri = thumbnailUri } = usePhoto(imageUrl, 'full');
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = isZoomed ? ZOOM_SCALE : 1;
  const centringRatio = (scale - 1) / 2;

  return (
    <Modal
      aria-label="Photo"
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.fill,
          { backgroundColor: colors.canvas, paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <PageHeader
          hasBackButton={false}
          title="Photo"
          rightAction={<IconButton icon="close" label="Close photo" onPress={onClose} />}
        />
        <View style={styles.fill} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
          {/* The key remounts both scroll views, so that each zoom starts at the centre. */}
          <ScrollView key={scale} contentOffset={{ x: 0, y: frame.height * centringRatio }}>
            <ScrollView horizontal contentOffset={{ x: frame.width * centringRatio, y: 0 }}>
              <Image
                accessible
                aria-label="Enlarged photo"
                source={{ uri }}
                resizeMode="contain"
                style={{ width: frame.width * scale, height: frame.height * scale }}
              />
            </ScrollView>
          </ScrollView>
        </View>
        <Row padding="md" justify="center">
          <ActionButton
            variant="secondary"
            icon={isZoomed ? 'remove' : 'add'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        </Row>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

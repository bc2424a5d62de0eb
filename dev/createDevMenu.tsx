import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { BottomSheet } from '../components/ui/BottomSheet';
import { UiProviders } from '../components/ui/UiProviders';

import { fetchServerClockOffsetMs } from './devApi';
import { DevMenuContent } from './DevMenuContent';
import type { DevServices } from './DevServices';

export function createDevMenu(services: DevServices): ComponentType {
  return function DevMenu(): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    const closeMenu = (): void => setIsOpen(false);
    // The server's offset outlives the app, and every phone shares it. Offline, the phone keeps its own.
    useEffect(() => {
      fetchServerClockOffsetMs(services.apiUrl).then(services.clock.setOffsetMs, () => undefined);
    }, []);
    if (!isOpen) {
      return (
        <Pressable
          role="button"
          aria-label="Dev menu"
          style={styles.button}
          onPress={() => setIsOpen(true)}
        >
          <Text style={styles.label}>DEV</Text>
        </Pressable>
      );
    }
    return (
      <SafeAreaProvider style={StyleSheet.absoluteFill}>
        <KeyboardProvider>
          <UiProviders>
            <BottomSheet isOpen title="Dev menu" onClose={closeMenu}>
              <DevMenuContent services={services} onClose={closeMenu} />
            </BottomSheet>
          </UiProviders>
        </KeyboardProvider>
      </SafeAreaProvider>
    );
  };
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: '40%',
    right: 0,
    paddingVertical: 14,
    paddingHorizontal: 3,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#000A',
  },
  label: { color: 'white', fontSize: 9, fontWeight: 'bold' },
});

import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useServices } from '../../lib/services/ServicesContext';
import { ErrorState } from '../ui/ErrorState';
import { PageContainer } from '../ui/PageContainer';
import { UiProviders } from '../ui/UiProviders';

/** Replaces the layout that threw, so it mounts its own providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { deviceInfo } = useServices();
  // A change of font scale arrives as a change of window dimensions.
  useWindowDimensions();
  useEffect(() => void hideAsync(), []);
  return (
    <KeyboardProvider>
      <UiProviders fontScale={deviceInfo.fontScale}>
        <PageContainer header="none">
          <ErrorState
            message="This screen stopped working. Everything you saved is safe."
            onRetry={() => void retry()}
          />
        </PageContainer>
      </UiProviders>
    </KeyboardProvider>
  );
}

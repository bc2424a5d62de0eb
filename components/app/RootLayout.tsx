import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AccountContext } from '../../lib/accounts/useAccount';
import { useAccountSync } from '../../lib/accounts/useAccountSync';
import { useAppArea, useIsLargeText, type AppArea } from '../../lib/accounts/useAppArea';
import { useSession, useSessionState } from '../../lib/accounts/useSession';
import { useServices } from '../../lib/services/ServicesContext';
import { fontAssets } from '../../lib/theme/fonts';
import { ErrorState } from '../ui/ErrorState';
import { PageContainer } from '../ui/PageContainer';
import { UiProviders } from '../ui/UiProviders';

import { useStackOptions } from './useStackOptions';

function RootStack({ area }: { area: AppArea }): ReactElement {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={area === 'member'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={area === 'coach'}>
        <Stack.Screen name="(coach)" />
      </Stack.Protected>
      <Stack.Protected guard={area === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={area === 'welcome'}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactElement | null {
  const session = useSession();
  const { status, account } = useSessionState();
  const { deviceInfo } = useServices();
  const area = useAppArea(account);
  const isLargeText = useIsLargeText(account);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);
  useAccountSync(account);
  // A change of font scale arrives as a change of window dimensions.
  useWindowDimensions();

  useEffect(() => void session.restoreSession(), [session]);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AccountContext value={account ?? null}>
          <UiProviders largeText={isLargeText} fontScale={deviceInfo.fontScale}>
            <StatusBar style="auto" />
            {status === 'failed' ? (
              <PageContainer header="none">
                <ErrorState
                  message="We could not open your records. Check your connection and free space, then try again."
                  onRetry={() => void session.restoreSession()}
                />
              </PageContainer>
            ) : (
              <RootStack area={area} />
            )}
          </UiProviders>
        </AccountContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

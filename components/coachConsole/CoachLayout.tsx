import { Stack } from 'expo-router';
import { useContext, type ReactElement } from 'react';

import { AccountContext } from '../../lib/accounts/useAccount';
import { useStackOptions } from '../app/useStackOptions';
import { ChatHost } from '../chat/ChatHost';

export function CoachLayout(): ReactElement | null {
  const account = useContext(AccountContext);
  const stackOptions = useStackOptions();
  // The navigator keeps this layout mounted during the transition that follows a sign-out.
  if (!account) return null;
  return (
    <>
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <ChatHost />
    </>
  );
}

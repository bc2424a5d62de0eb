import { Stack } from 'expo-router';
import { useContext, type ReactElement } from 'react';

import { AccountContext } from '../../lib/accounts/useAccount';
import { ChatHost } from '../chat/ChatHost';
import { LessonsHost } from '../lessons/LessonsHost';
import { NutritionHost } from '../nutrition/NutritionHost';
import { RemindersHost } from '../reminders/RemindersHost';
import { FirstDownloadGate } from '../sync/FirstDownloadGate';

import { StepsHost } from '../vitals/StepsHost';
import { useStackOptions } from './useStackOptions';

export function MemberLayout(): ReactElement | null {
  const account = useContext(AccountContext);
  const stackOptions = useStackOptions();
  // The navigator keeps this layout mounted during the transition that follows a sign-out.
  if (!account) return null;
  return (
    <FirstDownloadGate>
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <RemindersHost />
      <StepsHost />
      <ChatHost />
      <LessonsHost />
      <NutritionHost />
    </FirstDownloadGate>
  );
}

import { useContext, type ReactElement } from 'react';

import { AccountContext, useProfile } from '../../lib/accounts/useAccount';

import { OnboardingSteps } from './OnboardingSteps';
import { PlanScreen } from './PlanScreen';

function OnboardingStage(): ReactElement {
  return useProfile().isOnboarded ? <PlanScreen /> : <OnboardingSteps />;
}

export function OnboardingScreen(): ReactElement | null {
  // The navigator keeps this screen mounted during the transition that follows a sign-out.
  return useContext(AccountContext) && <OnboardingStage />;
}

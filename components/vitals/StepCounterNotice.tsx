import type { ReactElement } from 'react';

import { useAccount, useLocalValue } from '../../lib/accounts/useAccount';
import { enableStepCounting, STEP_SYNC_STATUS, syncSteps } from '../../lib/vitals/syncSteps';
import { Notice } from '../ui/Notice';
import { useToast } from '../ui/ToastHost';

import { openNewEntry } from './vitalRoutes';

/** Explains why steps are not being counted, and offers the next action. */
export function StepCounterNotice(): ReactElement | null {
  const account = useAccount();
  const showToast = useToast();
  const [status] = useLocalValue(STEP_SYNC_STATUS);
  if (account.isReadOnly || status === null) return null;
  const { sourceName } = account.services.stepCounter;

  function handleEnable(): void {
    enableStepCounting(account).catch(() =>
      showToast({ kind: 'error', message: `We could not open ${sourceName}. Please try again.` }),
    );
  }

  if (status.hasFailed) {
    return (
      <Notice
        tone="warning"
        message={`We could not get your steps from ${sourceName}.`}
        action={{ label: 'Try again', onPress: () => void syncSteps(account) }}
      />
    );
  }

  const offProps = { tone: 'activity', icon: 'footsteps', title: 'Steps off' } as const;
  switch (status.permission) {
    case 'granted':
      return null;
    case 'undetermined':
      return (
        <Notice
          {...offProps}
          message="Let your phone count your steps, or tap Add to type them in."
          action={{ label: 'Turn on step counting', onPress: handleEnable }}
        />
      );
    case 'denied':
      return (
        <Notice
          {...offProps}
          message={`Allow Steadyleaf to use ${sourceName} in your phone’s settings, or tap Add to type your steps in.`}
          action={{ label: 'Open settings', onPress: handleEnable }}
        />
      );
    case 'unavailable':
      return (
        <Notice
          {...offProps}
          message={`Counting needs ${sourceName}, which is missing or out of date on this phone. You can type your steps in.`}
          action={{ label: 'Type in steps', onPress: () => openNewEntry('steps') }}
        />
      );
  }
}

import { useState, type ReactElement } from 'react';

import { useSessionState } from '../../lib/accounts/useSession';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function WelcomeScreen(): ReactElement {
  const sessionState = useSessionState();
  const signedOutState = sessionState.status === 'signedOut' ? sessionState : undefined;
  const [email, setEmail] = useState(signedOutState?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      signOutReason={signedOutState?.reason}
      onCodeSent={(sentEmail) => {
        setEmail(sentEmail);
        setIsCodeSent(true);
      }}
    />
  );
}

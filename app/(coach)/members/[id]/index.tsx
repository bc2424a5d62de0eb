import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberScreen } from '../../../../components/coachConsole/MemberScreen';

export default function MemberRoute(): ReactElement {
  const { id, section } = useLocalSearchParams<{ id: string; section?: string }>();
  return (
    <MemberScreen key={id} memberId={id} initialSection={section === 'chat' ? 'chat' : 'summary'} />
  );
}

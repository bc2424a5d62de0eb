import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberScreen } from '../../../../components/coachConsole/MemberScreen';

export default function MemberRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberScreen key={id} memberId={id} />;
}

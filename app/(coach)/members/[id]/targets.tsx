import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberTargetsScreen } from '../../../../components/coachConsole/MemberTargetsScreen';

export default function MemberTargetsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberTargetsScreen key={id} memberId={id} />;
}

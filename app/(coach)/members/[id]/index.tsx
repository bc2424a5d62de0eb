import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberScreen } from '../../../../components/coachConsole/MemberScreen';

export default function MemberRoute(): ReactElement {
  const { id, name, section } = useLocalSearchParams<{
    id: string;
    name?: string;
    section?: string;
  }>();
  return (
    <MemberScreen
      key={id}
      memberId={id}
      listedName={name}
      initialSection={section === 'chat' ? 'chat' : 'summary'}
    />
  );
}

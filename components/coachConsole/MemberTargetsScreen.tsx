import type { ReactElement } from 'react';

import { useMemberView } from '../../lib/coachConsole/useMembers';
import { PageContainer } from '../ui/PageContainer';

import { MemberScope } from './MemberScope';
import { RemoteStatus } from './RemoteStatus';
import { TargetsForm } from './TargetsForm';

export function MemberTargetsScreen({ memberId }: { memberId: string }): ReactElement {
  const result = useMemberView(memberId);
  if (!result.data) {
    return (
      <PageContainer title="Targets">
        <RemoteStatus result={result} />
      </PageContainer>
    );
  }
  return (
    <MemberScope account={result.data.account}>
      <TargetsForm targetChanges={result.data.targetChanges} />
    </MemberScope>
  );
}

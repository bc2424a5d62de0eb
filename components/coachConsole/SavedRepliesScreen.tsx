import type { ReactElement } from 'react';

import { useSavedReplies } from '../../lib/coachConsole/useCoachTexts';
import { PageContainer } from '../ui/PageContainer';

import { CoachTextList } from './CoachTextList';

export function SavedRepliesScreen(): ReactElement {
  return (
    <PageContainer title="Saved replies">
      <CoachTextList
        texts={useSavedReplies()}
        noun="reply"
        emptyTitle="No saved replies yet"
        drawing="chat"
        description="Keep the answers you give often. Add one to any chat, then adjust it before you send."
      />
    </PageContainer>
  );
}

import type { ReactElement } from 'react';

import { useNotes } from '../../lib/coachConsole/useCoachTexts';

import { CoachTextList } from './CoachTextList';
import { ScrollPanel } from './ScrollPanel';

export function NotesPanel({ memberId }: { memberId: string }): ReactElement {
  return (
    <ScrollPanel>
      <CoachTextList
        texts={useNotes(memberId)}
        noun="note"
        emptyTitle="No notes yet"
        drawing="report"
        description="Only you see these notes: not the member, and not other coaches."
      />
    </ScrollPanel>
  );
}

import type { ReactElement } from 'react';

import { PageContainer } from '../ui/PageContainer';
import { DoseHistoryPanel } from './DoseHistoryPanel';

export function DoseHistoryScreen(): ReactElement {
  return (
    <PageContainer title="Dose history" mode="list">
      <DoseHistoryPanel />
    </PageContainer>
  );
}

import type { ReactElement } from 'react';

import { useRecordSyncState } from '../../lib/accounts/useRecords';
import type { CollectionName } from '../../lib/store/records';
import { SyncStateLabel } from '../records/SyncStateLabel';

interface RecordSyncLabelProps {
  collection: CollectionName;
  id: string;
}

export function RecordSyncLabel({ collection, id }: RecordSyncLabelProps): ReactElement {
  return <SyncStateLabel state={useRecordSyncState(collection, id)} />;
}

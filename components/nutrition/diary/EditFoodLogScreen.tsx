import type { ReactElement } from 'react';

import { useRecord } from '../../../lib/accounts/useRecords';
import { MissingRecordPage } from '../MissingRecordPage';

import { EditFoodLogForm } from './EditFoodLogForm';

export function EditFoodLogScreen({ logId }: { logId: string }): ReactElement {
  const { record, ...loadStatus } = useRecord('foodLogs', logId);
  return record ? <EditFoodLogForm log={record} /> : <MissingRecordPage {...loadStatus} />;
}

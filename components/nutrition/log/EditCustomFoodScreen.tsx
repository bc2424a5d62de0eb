import type { ReactElement } from 'react';

import { useRecord } from '../../../lib/accounts/useRecords';
import { MissingRecordPage } from '../MissingRecordPage';

import { CustomFoodForm } from './CustomFoodForm';

export function EditCustomFoodScreen({ foodId }: { foodId: string }): ReactElement {
  const { record, ...loadStatus } = useRecord('customFoods', foodId);
  return record ? <CustomFoodForm food={record} /> : <MissingRecordPage {...loadStatus} />;
}

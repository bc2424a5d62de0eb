import type { ReactElement } from 'react';

import { useOpenedRecord } from '../../lib/vitals/useOpenedRecord';

import { EntryLoadingPage } from './EntryLoadingPage';
import { VitalEntryScreen } from './VitalEntryScreen';

export function EditVitalScreen({ id }: { id: string }): ReactElement {
  const { record, ...loadStatus } = useOpenedRecord('vitals', id);
  return record ? (
    <VitalEntryScreen type={record.type} original={record} />
  ) : (
    <EntryLoadingPage {...loadStatus} />
  );
}

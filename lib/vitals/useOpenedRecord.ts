import { useState } from 'react';

import { useRecord } from '../accounts/useRecords';
import type { CollectionName } from '../store/records';

/** Like `useRecord`, but keeps the record as first found, so that a sync or a deletion cannot reset an open form. */
export function useOpenedRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
): ReturnType<typeof useRecord<Name>> {
  const result = useRecord(collection, id);
  const [openedRecord, setOpenedRecord] = useState(result.record);
  if (!openedRecord && result.record) setOpenedRecord(result.record);
  return { ...result, record: openedRecord };
}

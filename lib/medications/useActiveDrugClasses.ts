import { useMemo } from 'react';

import { useRecords } from '../accounts/useRecords';
import { getActiveDrugClasses } from './drugClasses';
import type { DrugClass } from './types';

export function useActiveDrugClasses(): Set<DrugClass> {
  const medications = useRecords('medications');
  return useMemo(() => getActiveDrugClasses(medications), [medications]);
}

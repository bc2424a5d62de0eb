import type { StoredRecord } from '../store/records';

export type {
  DoseUnit,
  DrugClass,
  InjectionSite,
  MedicationKind,
  Schedule,
} from '../api/generated';

export type Medication = StoredRecord<'medications'>;
export type DoseLog = StoredRecord<'doseLogs'>;

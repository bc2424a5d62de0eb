import { getDrugKey } from './drugClasses';
import type { DoseLog, Medication } from './types';

export interface TakenDose {
  log: DoseLog;
  takenAtMs: number;
}

/** Each list is latest first. */
export interface TakenDoseIndex {
  dosesByDrugKey: Map<string, TakenDose[]>;
  dosesByMedicationId: Map<string, TakenDose[]>;
}

function compareLatestFirst(first: TakenDose, second: TakenDose): number {
  return second.takenAtMs - first.takenAtMs;
}

function groupDoses(
  doses: readonly TakenDose[],
  getKey: (log: DoseLog) => string,
): Map<string, TakenDose[]> {
  const dosesByKey = new Map<string, TakenDose[]>();
  for (const dose of doses) {
    const key = getKey(dose.log);
    const group = dosesByKey.get(key) ?? [];
    group.push(dose);
    dosesByKey.set(key, group);
  }
  return dosesByKey;
}

export function indexTakenDoses(doseLogs: readonly DoseLog[]): TakenDoseIndex {
  const doses = doseLogs
    .flatMap((log) =>
      log.status === 'taken' && log.takenAt !== null
        ? { log, takenAtMs: Date.parse(log.takenAt) }
        : [],
    )
    .sort(compareLatestFirst);
  return {
    dosesByDrugKey: groupDoses(doses, (log) => getDrugKey(log.medicationName, log.kind)),
    dosesByMedicationId: groupDoses(doses, (log) => log.medicationId),
  };
}

/**
 * Includes doses logged under other entries of the same drug, and under an earlier name or kind
 * of `medication`. Latest first.
 */
export function listTakenDoses(index: TakenDoseIndex, { id, name, kind }: Medication): TakenDose[] {
  const doses = new Set([
    ...(index.dosesByDrugKey.get(getDrugKey(name, kind)) ?? []),
    ...(index.dosesByMedicationId.get(id) ?? []),
  ]);
  return [...doses].sort(compareLatestFirst);
}

/** Equals the first of `listTakenDoses`, in constant time. */
export function findLastDose(
  index: TakenDoseIndex,
  { id, name, kind }: Medication,
): TakenDose | undefined {
  const sameDrugDose = index.dosesByDrugKey.get(getDrugKey(name, kind))?.[0];
  const ownDose = index.dosesByMedicationId.get(id)?.[0];
  return ownDose && ownDose.takenAtMs > (sameDrugDose?.takenAtMs ?? 0) ? ownDose : sameDrugDose;
}

import { listIngredients, matchDrugProducts } from './drugList';
import type { DrugClass, Medication, MedicationKind } from './types';

export function isInsulinKind(
  kind: MedicationKind,
): kind is Extract<MedicationKind, `insulin_${string}`> {
  return kind.startsWith('insulin_');
}

/** The server repeats this rule for requests without classes; see `drug_class_cases.json`. */
export function resolveDrugClasses(name: string, kind: MedicationKind): DrugClass[] {
  const drugClasses = new Set(matchDrugProducts(name).flatMap((product) => product.drugClasses));
  if (isInsulinKind(kind)) drugClasses.add('insulin');
  return [...drugClasses].sort();
}

export function getActiveDrugClasses(
  medications: readonly Pick<Medication, 'active' | 'drugClasses'>[],
): Set<DrugClass> {
  return new Set(
    medications.flatMap((medication) => (medication.active ? medication.drugClasses : [])),
  );
}

const drugKeysByName = new Map<string, string>();

/**
 * Returns a key that is equal for entries of the same drug, so that deleting and re-adding one,
 * or changing its brand, keeps the last taken dose in view. Insulins of one kind share a key.
 */
export function getDrugKey(name: string, kind: MedicationKind): string {
  if (isInsulinKind(kind)) return kind;
  let drugKey = drugKeysByName.get(name);
  if (drugKey === undefined) {
    drugKey = listIngredients(name).sort().join('+') || name.trim().toLowerCase();
    drugKeysByName.set(name, drugKey);
  }
  return drugKey;
}

/** True when both names are recognised and share no ingredient. */
export function isDifferentDrug(firstName: string, secondName: string): boolean {
  const [first, second] = [firstName, secondName].map(listIngredients);
  return first.length > 0 && second.length > 0 && !first.some((name) => second.includes(name));
}

import type { Account } from '../accounts/Account';

import { isStartWeighIn } from './startWeight';
import { clearImportedCount } from './syncSteps';
import type { Vital } from './vitalRecords';

/** Saves a form's entry. `original` is the record that the form opened with. */
export async function saveVital(account: Account, vital: Vital, original?: Vital): Promise<void> {
  if (vital.type === 'steps') await clearImportedCount(account, vital.localDate);
  await account.store.saveRecord('vitals', vital);
  // Otherwise the correction of a mistyped start weight would count as progress.
  if (original && original.value1 !== vital.value1 && isStartWeighIn(account, original)) {
    await account.profileStore.updateProfile({ startWeightKg: vital.value1 });
  }
}

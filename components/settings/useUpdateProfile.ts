import { useAccount } from '../../lib/accounts/useAccount';
import type { ProfilePatch } from '../../lib/store/openProfileStore';
import { correctStartWeighIn } from '../../lib/vitals/startWeight';
import { useSaveAction } from '../app/useSaveAction';

/** Returns a function that saves a patch on the phone and resolves to whether it succeeded. */
export function useUpdateProfile(): (patch: ProfilePatch) => Promise<boolean> {
  const account = useAccount();
  const runSave = useSaveAction();
  return (patch) =>
    runSave(async () => {
      if (patch.startWeightKg) await correctStartWeighIn(account, patch.startWeightKg);
      await account.profileStore.updateProfile(patch);
    });
}

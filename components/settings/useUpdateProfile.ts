import { useAccount } from '../../lib/accounts/useAccount';
import type { ProfilePatch } from '../../lib/store/openProfileStore';
import { useSaveAction } from '../app/useSaveAction';

/** Returns a function that saves a patch on the phone and resolves to whether it succeeded. */
export function useUpdateProfile(): (patch: ProfilePatch) => Promise<boolean> {
  const { profileStore } = useAccount();
  const runSave = useSaveAction();
  return (patch) => runSave(() => profileStore.updateProfile(patch));
}

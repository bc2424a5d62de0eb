import { useAccount, useMemberProfile } from '../../lib/accounts/useAccount';
import { findLatestVital, type Vital } from '../../lib/vitals/vitalRecords';
import { formatWeight, isLargeWeightChange } from '../../lib/vitals/weightUnits';
import { useConfirm } from '../ui/ConfirmDialog';

/** Returns a function that resolves to false if the member withdraws a weight far from the last one. */
export function useWeightConfirmation(): (weight: Vital) => Promise<boolean> {
  const { store } = useAccount();
  const { startWeightKg, weightUnit } = useMemberProfile();
  const confirm = useConfirm();

  return async (weight) => {
    const otherVitals = store.getRecords('vitals').filter(({ id }) => id !== weight.id);
    const lastWeightKg = findLatestVital(otherVitals, 'weight')?.value1 ?? startWeightKg;
    if (!isLargeWeightChange(weight.value1, lastWeightKg)) return true;
    return confirm({
      title: `Is ${formatWeight(weight.value1, weightUnit)} right?`,
      message: `Your last weight was ${formatWeight(lastWeightKg, weightUnit)}. Check the number, and that your scale shows ${weightUnit}.`,
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Change it',
    });
  };
}

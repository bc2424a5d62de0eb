import { router } from 'expo-router';

import type { Vital, VitalType } from '../../lib/vitals/vitalRecords';

export type VitalsTab = 'glucose' | VitalType | 'activity';

/** In display order. The first is the default. */
export function listVitalsTabs(hasMeter: boolean): VitalsTab[] {
  return hasMeter
    ? ['glucose', 'weight', 'hba1c', 'bp', 'steps', 'activity']
    : ['weight', 'steps', 'activity', 'hba1c', 'bp', 'glucose'];
}

export function openVitalsTab(tab: VitalsTab): void {
  router.navigate({ pathname: '/vitals', params: { tab } });
}

export function openNewEntry(tab: VitalsTab): void {
  if (tab === 'glucose') router.push('/glucose/new');
  else if (tab === 'activity') router.push('/vitals/activity');
  else router.push({ pathname: '/vitals/new', params: { type: tab } });
}

export function openVital({ id }: Vital): void {
  router.push({ pathname: '/vitals/[id]', params: { id } });
}

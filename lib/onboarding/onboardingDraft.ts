import { getCountry } from '../accounts/countries';
import { getProfileFormValues, type ProfileFormValues } from '../accounts/profileForm';
import type { Profile, Region } from '../api/generated';
import type { LocalValue } from '../store/openLocalState';

const MMOL_COUNTRIES =
  'AU BD BN CA CH CN CZ DK EE FI GB HK HR HU IE IS LT LV MT MY NL NO NZ SE SG SI SK UA VN ZA';
const REGIONS_BY_COUNTRY: Record<string, Region | undefined> = {
  US: 'us',
  CA: 'us',
  SG: 'singapore',
  MY: 'singapore',
  IN: 'south_asia',
  PK: 'south_asia',
  BD: 'south_asia',
  LK: 'south_asia',
  NP: 'south_asia',
};

export interface OnboardingDraft {
  stepIndex: number;
  values: ProfileFormValues;
}

export const ONBOARDING_DRAFT: LocalValue<OnboardingDraft | null> = {
  name: 'onboardingDraft',
  defaultValue: null,
};

/** Preselects what is usual in the phone's country. Onboarding shows each choice to confirm. */
export function createOnboardingDraft(
  profile: Profile,
  countryCode: string | null,
): OnboardingDraft {
  const { code } = getCountry(countryCode);
  const values = getProfileFormValues({
    ...profile,
    country: code,
    region: REGIONS_BY_COUNTRY[code] ?? 'intl',
    glucoseUnit: MMOL_COUNTRIES.split(' ').includes(code) ? 'mmol' : 'mgdl',
    weightUnit: code === 'US' ? 'lb' : 'kg',
    heightUnit: code === 'US' ? 'ftin' : 'cm',
  });
  return { stepIndex: 0, values };
}

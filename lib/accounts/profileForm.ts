import type { Profile } from '../api/generated';
import { getParsedValue, parseNumber, type ParseResult } from '../input/parseNumber';
import type { ProfilePatch } from '../store/openProfileStore';
import { formatWeightValue, parseWeight } from '../vitals/weightUnits';

import { getCountry, getEmergencyNumber } from './countries';
import { formatHeightText, parseHeightCm, parseHeightFeet, type HeightText } from './height';

export const MAX_DISPLAY_NAME_LENGTH = 60;
const MINIMUM_AGE = 18;
const MAXIMUM_AGE = 120;
const MAXIMUM_MATERNITY_AGE = 59;

/** The answers of onboarding and of the profile screen. Numbers are the text as typed. */
export interface ProfileFormValues
  extends
    HeightText,
    Pick<
      Profile,
      | 'displayName'
      | 'condition'
      | 'sex'
      | 'maternityStatus'
      | 'glucoseUnit'
      | 'weightUnit'
      | 'heightUnit'
      | 'region'
      | 'diet'
      | 'country'
      | 'emergencyNumber'
      | 'privacyAccepted'
    > {
  /** Null until the member has answered. */
  hasMeter: boolean | null;
  birthYear: string;
  startWeight: string;
}

export function parseBirthYear(text: string, currentYear: number): ParseResult {
  const year = parseNumber(text, {
    minimum: currentYear - MAXIMUM_AGE,
    maximum: currentYear,
    isInteger: true,
  });
  if (!year.isValid) return { isValid: false, message: 'Enter the year with 4 digits, like 1965.' };
  if (year.value <= currentYear - MINIMUM_AGE) return year;
  return { isValid: false, message: 'Steadyleaf is for adults aged 18 or older.' };
}

/** An earlier answer other than `none` keeps the question on screen, so that it can be changed. */
export function isMaternityRelevant(
  {
    sex,
    birthYear,
    maternityStatus,
  }: Pick<ProfileFormValues, 'sex' | 'birthYear' | 'maternityStatus'>,
  currentYear: number,
): boolean {
  if (sex !== 'female' && sex !== 'other') return false;
  const year = parseBirthYear(birthYear, currentYear);
  return (
    maternityStatus !== 'none' || !year.isValid || currentYear - year.value <= MAXIMUM_MATERNITY_AGE
  );
}

export function validateEmergencyNumber(text: string): true | string {
  return /^\d{2,6}$/.test(text.replace(/[\s-]/g, '')) || 'Enter the short number for an ambulance.';
}

export function getProfileFormValues(profile: Profile): ProfileFormValues {
  const { startWeightKg, weightUnit } = profile;
  return {
    displayName: profile.displayName,
    condition: profile.condition,
    sex: profile.sex,
    maternityStatus: profile.maternityStatus,
    hasMeter: profile.isOnboarded ? profile.hasMeter : null,
    glucoseUnit: profile.glucoseUnit,
    weightUnit,
    heightUnit: profile.heightUnit,
    region: profile.region,
    diet: profile.diet,
    country: getCountry(profile.country).code,
    emergencyNumber: getEmergencyNumber(profile),
    privacyAccepted: profile.privacyAccepted,
    birthYear: String(profile.birthYear ?? ''),
    startWeight: startWeightKg === null ? '' : formatWeightValue(startWeightKg, weightUnit),
    ...formatHeightText(profile.heightCm),
  };
}

/** Converts values that have passed validation. */
export function getProfilePatch(
  values: ProfileFormValues,
  currentYear: number,
  stored?: Profile,
): ProfilePatch {
  const { heightCm, heightFeet, heightInches, birthYear, startWeight, ...choices } = values;
  const emergencyNumber = values.emergencyNumber.replace(/\D/g, '');
  return {
    ...choices,
    displayName: values.displayName.trim(),
    hasMeter: values.hasMeter === true,
    maternityStatus: values.sex === 'male' ? 'none' : values.maternityStatus,
    emergencyNumber:
      emergencyNumber === getCountry(values.country).emergencyNumber ? '' : emergencyNumber,
    birthYear: getParsedValue(parseBirthYear(birthYear, currentYear)),
    startWeightKg: getParsedValue(
      parseWeight(startWeight, values.weightUnit, stored?.startWeightKg),
    ),
    heightCm: getParsedValue(
      values.heightUnit === 'cm'
        ? parseHeightCm(heightCm)
        : parseHeightFeet(heightFeet, heightInches, stored?.heightCm),
    ),
  };
}

/** Keeps the fields that differ, so that an untouched field never takes its display's rounding. */
export function getChangedFields(patch: ProfilePatch, initialPatch: ProfilePatch): ProfilePatch {
  return Object.fromEntries(
    Object.entries(patch).filter(
      ([field, value]) => initialPatch[field as keyof ProfilePatch] !== value,
    ),
  );
}

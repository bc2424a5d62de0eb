import { COUNTRIES, OTHER_COUNTRY } from '../../lib/accounts/countries';
import { REGION_LABELS } from '../../lib/nutrition/regions';

export const CONDITION_OPTIONS = [
  {
    value: 'prediabetes',
    label: 'Prediabetes',
    description: 'My blood sugar is a little high',
    icon: 'leaf',
  },
  {
    value: 'type2',
    label: 'Type 2 diabetes',
    description: 'With or without medicine',
    icon: 'water',
  },
  {
    value: 'insulin_start',
    label: 'Starting insulin',
    description: 'Insulin is new to me',
    icon: 'medkit',
  },
] as const;

export const METER_OPTIONS = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
] as const;

export const SEX_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'other', label: 'Other' },
] as const;

export const MATERNITY_OPTIONS = [
  { value: 'none', label: 'Neither' },
  { value: 'pregnant', label: 'Pregnant' },
  { value: 'breastfeeding', label: 'Breastfeeding' },
] as const;

export const GLUCOSE_UNIT_OPTIONS = [
  { value: 'mgdl', label: 'mg/dL', description: 'Whole numbers, like 110' },
  { value: 'mmol', label: 'mmol/L', description: 'With a decimal point, like 6.1' },
] as const;

export const WEIGHT_UNIT_OPTIONS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;

export const HEIGHT_UNIT_OPTIONS = [
  { value: 'cm', label: 'cm' },
  { value: 'ftin', label: 'ft and in' },
] as const;

export const HBA1C_UNIT_OPTIONS = [
  { value: 'percent', label: '%' },
  { value: 'mmolmol', label: 'mmol/mol' },
] as const;

export const REGION_OPTIONS = Object.entries(REGION_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export const DIET_OPTIONS = [
  { value: 'none', label: 'No restriction' },
  { value: 'vegetarian', label: 'Vegetarian' },
  { value: 'vegan', label: 'Vegan' },
  { value: 'halal', label: 'Halal' },
] as const;

export const COUNTRY_OPTIONS = [...COUNTRIES, OTHER_COUNTRY].map(({ code, name }) => ({
  value: code,
  label: name,
}));

export type MedicationKind =
  'oral' | 'insulin_basal' | 'insulin_bolus' | 'insulin_premixed' | 'other';
export type DoseUnit = 'mg' | 'units' | 'tablet';
export type DrugClass =
  | 'biguanide'
  | 'sulfonylurea'
  | 'meglitinide'
  | 'alpha_glucosidase_inhibitor'
  | 'sglt2_inhibitor'
  | 'dpp4_inhibitor'
  | 'glp1_agonist'
  | 'thiazolidinedione'
  | 'insulin'
  | 'other_diabetes'
  | 'glucagon'
  | 'ace_inhibitor'
  | 'arb'
  | 'beta_blocker'
  | 'calcium_channel_blocker'
  | 'diuretic'
  | 'other_blood_pressure'
  | 'statin'
  | 'other_lipid'
  | 'antiplatelet'
  | 'corticosteroid'
  | 'other';
export type InjectionSite =
  | 'abdomen_left'
  | 'abdomen_right'
  | 'thigh_left'
  | 'thigh_right'
  | 'arm_left'
  | 'arm_right'
  | 'buttock_left'
  | 'buttock_right';

export interface Schedule {
  doseAmount: number;
  doseUnit: DoseUnit;
  times: string[];
  weekdays: number[];
  timeZone: string;
  startDate: string;
  firstDayTimes: string[];
  stoppedAt: string | null;
}

export interface Medication extends Schedule {
  id: string;
  name: string;
  ndc: string | null;
  kind: MedicationKind;
  drugClasses: DrugClass[];
  active: boolean;
  isArchived: boolean;
  previousSchedules: Schedule[];
}

export interface DoseLog {
  id: string;
  medicationId: string;
  medicationName: string;
  kind: MedicationKind;
  scheduledAt: string | null;
  scheduleTime: string | null;
  status: 'due' | 'taken' | 'skipped' | 'missed';
  takenAt: string | null;
  amount: number | null;
  doseUnit: DoseUnit;
  injectionSite: InjectionSite | null;
  localDate: string;
  utcOffsetMinutes: number;
}

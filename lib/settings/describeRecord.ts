import type { Profile } from '../api/generated';
import { formatGlucose } from '../glucose/glucoseUnits';
import { formatDoseAmount, formatRegimen } from '../medications/formatMedication';
import type { CollectionName, RecordFields, StoredRecord } from '../store/records';
import { formatLocalDate } from '../time/formatTime';
import { ACTIVITY_LABELS } from '../vitals/activity';
import { formatVital } from '../vitals/formatVital';
import { VITAL_LABELS } from '../vitals/vitalRecords';

interface RecordPresenter<Name extends CollectionName> {
  label: string;
  describe: (record: StoredRecord<Name>, profile: Profile) => string;
  /** The screen on which the member corrects the record. */
  getRoute: (record: StoredRecord<Name>) => string;
}

const PRESENTERS: { [Name in CollectionName]: RecordPresenter<Name> } = {
  glucose: {
    label: 'Glucose reading',
    describe: ({ valueMgdl }, { glucoseUnit }) => formatGlucose(valueMgdl, glucoseUnit),
    getRoute: ({ id }) => `/glucose/${id}`,
  },
  offScaleReadings: {
    label: 'Glucose reading',
    describe: ({ display }) => display.toUpperCase(),
    getRoute: ({ id }) => `/glucose/${id}`,
  },
  medications: {
    label: 'Medication',
    describe: (medication) =>
      `${medication.name}, ${medication.active ? formatRegimen(medication) : 'stopped'}`,
    getRoute: ({ id }) => `/medications/${id}`,
  },
  doseLogs: {
    label: 'Dose',
    describe: ({ medicationName, status, amount, doseUnit }) =>
      `${medicationName}, ${amount === null ? '' : `${formatDoseAmount(amount, doseUnit)} `}${status}`,
    getRoute: () => '/medications/history',
  },
  vitals: {
    label: 'Measurement',
    describe: (vital, profile) => `${VITAL_LABELS[vital.type]} ${formatVital(vital, profile)}`,
    getRoute: ({ id }) => `/vitals/${id}`,
  },
  activities: {
    label: 'Activity',
    describe: ({ kind, minutes }) => `${ACTIVITY_LABELS[kind]}, ${minutes} min`,
    getRoute: ({ id }) => `/vitals/activity?id=${id}`,
  },
  foodLogs: {
    label: 'Food',
    describe: ({ name }) => name,
    getRoute: ({ id }) => `/nutrition/logs/${id}`,
  },
  customFoods: {
    label: 'Your own food',
    describe: ({ name }) => name,
    getRoute: ({ id }) => `/nutrition/foods/${id}`,
  },
  favouriteFoods: {
    label: 'Favourite food',
    describe: () => 'Added to favourites',
    getRoute: () => '/nutrition/log',
  },
  mealPlan: {
    label: 'Meal plan',
    describe: ({ meal }) => `Planned ${meal}`,
    getRoute: () => '/nutrition/meals',
  },
  progress: {
    label: 'Lesson',
    describe: ({ week }) => `Quiz of week ${week}`,
    getRoute: ({ week }) => `/lessons/${week}`,
  },
  reports: {
    label: 'Report',
    describe: () => 'A report for your doctor',
    getRoute: () => '/reports',
  },
};

export function getCollectionLabel(collection: CollectionName): string {
  return PRESENTERS[collection].label;
}

/** An absent `record` is a deletion. */
export function describeRecord<Name extends CollectionName>(
  collection: Name,
  record: RecordFields | undefined,
  profile: Profile,
): string {
  if (!record) return 'Deleted';
  const text = PRESENTERS[collection].describe(record as unknown as StoredRecord<Name>, profile);
  return record.localDate ? `${text} · ${formatLocalDate(record.localDate)}` : text;
}

export function getEditRoute<Name extends CollectionName>(
  collection: Name,
  record: RecordFields,
): string {
  return PRESENTERS[collection].getRoute(record as unknown as StoredRecord<Name>);
}

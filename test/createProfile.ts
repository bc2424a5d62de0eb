import type { Profile } from '../lib/api/generated';

/** Tuesday 12 January 2027, 10:00 in `TEST_TIME_ZONE`. */
export const TEST_NOW = '2027-01-12T02:00:00.000Z';
export const TEST_TIME_ZONE = 'Asia/Singapore';

/** An onboarded free member in Singapore, enrolled on the day of `TEST_NOW`. */
export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'member-1',
    role: 'member',
    email: 'mei@example.com',
    tier: 'free',
    coachId: null,
    createdAt: TEST_NOW,
    isOnboarded: true,
    enrolment: { startDate: '2027-01-12', currentWeek: 1 },
    displayName: '',
    condition: 'type2',
    birthYear: 1965,
    sex: 'female',
    heightCm: 170,
    startWeightKg: 100,
    goalWeightKg: 93,
    coachGoalWeightKg: null,
    glucoseUnit: 'mgdl',
    weightUnit: 'kg',
    heightUnit: 'cm',
    hba1cUnit: 'percent',
    region: 'singapore',
    diet: 'none',
    hasMeter: true,
    maternityStatus: 'none',
    timeZone: TEST_TIME_ZONE,
    country: 'SG',
    emergencyNumber: '',
    privacyAccepted: true,
    stepGoal: 7000,
    dailyCarbG: 160,
    weeklyActivityMinutes: 150,
    tipTime: '09:00',
    tipRemindersEnabled: true,
    doseRemindersEnabled: true,
    replyAlertsEnabled: true,
    notificationDetailsEnabled: false,
    largeText: false,
    ...overrides,
  };
}

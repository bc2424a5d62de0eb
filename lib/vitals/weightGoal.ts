import type { Profile } from '../api/generated';

/** The programme's goal is a 7% loss from the start weight. */
const GOAL_WEIGHT_RATIO = 0.93;
const MIN_GOAL_BMI = 20;
/** Absorbs binary rounding, so that a goal at exactly `MIN_GOAL_BMI` is allowed. */
const BMI_TOLERANCE = 1e-9;
const MILESTONE_LOSS_PERCENTS = [1, 3, 5];

export type WeightGoalProfile = Pick<
  Profile,
  'startWeightKg' | 'heightCm' | 'coachGoalWeightKg' | 'maternityStatus'
>;

export type KeepSteadyReason = 'pregnant' | 'breastfeeding' | 'low_bmi' | 'coach';
export type LossGoal = {
  kind: 'lose';
  startWeightKg: number;
  goalWeightKg: number;
  isSetByCoach: boolean;
};
export type KeepSteadyGoal = {
  kind: 'keep_steady';
  startWeightKg: number;
  reason: KeepSteadyReason;
};
export type WeightGoal = LossGoal | KeepSteadyGoal;

export type WeightProgress = {
  /** Whole number from 0 to 100; 0 after a gain. */
  percent: number;
  isReached: boolean;
};

export type WeightMilestone = {
  lossPercent: number;
  weightKg: number;
  isGoal: boolean;
  isReached: boolean;
};

export function calculateGoalWeightKg(startWeightKg: number): number {
  return startWeightKg * GOAL_WEIGHT_RATIO;
}

export function calculateBmi(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / 100) ** 2;
}

/**
 * Returns null before onboarding. `server/contracts/weight_goal_cases.json` holds the cases that
 * the server's copy of this rule shares.
 */
export function resolveWeightGoal(profile: WeightGoalProfile): WeightGoal | null {
  const { startWeightKg, heightCm, coachGoalWeightKg, maternityStatus } = profile;
  if (startWeightKg === null || heightCm === null) return null;
  if (maternityStatus !== 'none') {
    return { kind: 'keep_steady', startWeightKg, reason: maternityStatus };
  }
  const goalWeightKg = coachGoalWeightKg ?? calculateGoalWeightKg(startWeightKg);
  if (calculateBmi(goalWeightKg, heightCm) < MIN_GOAL_BMI - BMI_TOLERANCE) {
    return { kind: 'keep_steady', startWeightKg, reason: 'low_bmi' };
  }
  if (goalWeightKg >= startWeightKg) return { kind: 'keep_steady', startWeightKg, reason: 'coach' };
  return { kind: 'lose', startWeightKg, goalWeightKg, isSetByCoach: coachGoalWeightKg !== null };
}

export function calculateWeightProgress(goal: LossGoal, currentWeightKg: number): WeightProgress {
  const lostKg = goal.startWeightKg - currentWeightKg;
  const exactPercent = (lostKg / (goal.startWeightKg - goal.goalWeightKg)) * 100;
  const percent = Math.min(100, Math.max(0, Math.round(exactPercent)));
  return { percent, isReached: percent === 100 };
}

/** Lists the losses of 1, 3 and 5% that are smaller than the goal's, then the goal. */
export function listWeightMilestones(goal: LossGoal, currentWeightKg: number): WeightMilestone[] {
  const goalLossPercent = Math.round((1 - goal.goalWeightKg / goal.startWeightKg) * 100);
  const milestones = MILESTONE_LOSS_PERCENTS.filter((percent) => percent < goalLossPercent).map(
    (lossPercent) => ({
      lossPercent,
      weightKg: goal.startWeightKg * (1 - lossPercent / 100),
      isGoal: false,
    }),
  );
  const goalMilestone = { lossPercent: goalLossPercent, weightKg: goal.goalWeightKg, isGoal: true };
  return [
    // Compared at the displayed precision of 0.1 kg.
    ...milestones.map((milestone) => ({
      ...milestone,
      isReached: Math.round(currentWeightKg * 10) <= Math.round(milestone.weightKg * 10),
    })),
    { ...goalMilestone, isReached: calculateWeightProgress(goal, currentWeightKg).isReached },
  ];
}

/** Returns the greatest milestone that `weightKg` reaches and `lowestWeightKg` had not. */
export function findNewMilestone(
  goal: LossGoal,
  weightKg: number,
  lowestWeightKg: number,
): WeightMilestone | undefined {
  const earlierMilestones = listWeightMilestones(goal, lowestWeightKg);
  return listWeightMilestones(goal, weightKg)
    .filter((milestone, index) => milestone.isReached && !earlierMilestones[index].isReached)
    .at(-1);
}

import cases from '../../server/contracts/weight_goal_cases.json';
import {
  calculateGoalWeightKg,
  calculateWeightProgress,
  findNewMilestone,
  listWeightMilestones,
  resolveWeightGoal,
  type LossGoal,
  type WeightGoalProfile,
} from './weightGoal';

function createLossGoal(startWeightKg: number, goalWeightKg: number): LossGoal {
  return { kind: 'lose', startWeightKg, goalWeightKg, isSetByCoach: false };
}

describe('resolveWeightGoal', () => {
  it.each(cases.goals.filter((goalCase) => goalCase.expectedKind === 'lose'))(
    '$name',
    (goalCase) => {
      expect(resolveWeightGoal(goalCase as WeightGoalProfile)).toMatchObject({
        kind: 'lose',
        goalWeightKg: expect.closeTo(goalCase.expectedGoalWeightKg as number, 6),
      });
    },
  );

  it.each(cases.goals.filter((goalCase) => goalCase.expectedKind === 'keep_steady'))(
    '$name',
    (goalCase) => {
      expect(resolveWeightGoal(goalCase as WeightGoalProfile)).toMatchObject({
        kind: 'keep_steady',
        reason: goalCase.expectedReason,
      });
    },
  );

  it('returns null before onboarding', () => {
    const goal = resolveWeightGoal({
      startWeightKg: null,
      heightCm: null,
      coachGoalWeightKg: null,
      maternityStatus: 'none',
    });

    expect(goal).toBeNull();
  });
});

describe('calculateWeightProgress', () => {
  it.each(cases.progress)('$name', (progressCase) => {
    const goal = createLossGoal(progressCase.startWeightKg, progressCase.goalWeightKg);

    expect(calculateWeightProgress(goal, progressCase.currentWeightKg).percent).toBe(
      progressCase.expectedPercent,
    );
  });

  it('check 4: reports 50% at 96.5 kg from a start of 100 kg', () => {
    const goal = createLossGoal(100, calculateGoalWeightKg(100));

    expect(calculateWeightProgress(goal, 96.5).percent).toBe(50);
  });

  it('caps progress at 100% past the goal', () => {
    expect(calculateWeightProgress(createLossGoal(100, 93), 90)).toEqual({
      percent: 100,
      isReached: true,
    });
  });
});

describe('listWeightMilestones', () => {
  it('marks the milestones at or above the current weight as reached', () => {
    const milestones = listWeightMilestones(createLossGoal(100, 93), 97);

    expect(milestones.map(({ lossPercent, isReached }) => [lossPercent, isReached])).toEqual([
      [1, true],
      [3, true],
      [5, false],
      [7, false],
    ]);
  });

  it("omits the milestones beyond a coach's smaller goal", () => {
    const milestones = listWeightMilestones(createLossGoal(100, 97), 100);

    expect(milestones.map(({ lossPercent }) => lossPercent)).toEqual([1, 3]);
  });
});

describe('findNewMilestone', () => {
  it.each([
    [94, 99.5, 5],
    [93, 94, 7],
    [96.8, 96.9, undefined],
  ])(
    'at %d kg after a lowest weight of %d kg finds %s%%',
    (weightKg, lowestWeightKg, expectedPercent) => {
      expect(findNewMilestone(createLossGoal(100, 93), weightKg, lowestWeightKg)?.lossPercent).toBe(
        expectedPercent,
      );
    },
  );
});

import { createTestPhone } from '../../test/createTestPhone';

async function openProfileStore() {
  return (await createTestPhone().signIn()).profileStore;
}

it.each([
  ['pregnant', 175],
  ['breastfeeding', 210],
] as const)(
  'raises the carb target of a %s member to %d g before a sync',
  async (maternityStatus, expectedG) => {
    const profileStore = await openProfileStore();

    await profileStore.updateProfile({ maternityStatus });

    expect(profileStore.getProfile().dailyCarbG).toBe(expectedG);
  },
);

it('uploads no carb target, which could replace a newer one from the coach', async () => {
  const profileStore = await openProfileStore();

  await profileStore.updateProfile({ maternityStatus: 'pregnant' });

  expect(profileStore.state.getState().pendingPatch).toEqual({ maternityStatus: 'pregnant' });
});

it('derives the goal from a new start weight before a sync', async () => {
  const profileStore = await openProfileStore();

  await profileStore.updateProfile({ startWeightKg: 80 });

  expect(profileStore.getProfile().goalWeightKg).toBeCloseTo(74.4);
});

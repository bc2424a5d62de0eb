import { createProfile } from '../../test/createProfile';
import { createTestPhone } from '../../test/createTestPhone';
import { getProfileFormValues } from '../accounts/profileForm';

import { completeOnboarding } from './completeOnboarding';

const answers = getProfileFormValues(createProfile());

async function signInNewMember() {
  const phone = createTestPhone({ profile: { isOnboarded: false } });
  return { server: phone.server, account: await phone.signIn() };
}

it('logs the start weight although the reply is lost', async () => {
  const { server, account } = await signInNewMember();
  server.handlers['PATCH /me'] = () => {
    server.profile = createProfile();
    return { status: 504 };
  };

  await expect(completeOnboarding(account, answers)).rejects.toThrow('504');
  await account.sync.syncNow();

  expect(server.table.listRecords('vitals')).toMatchObject([{ type: 'weight', value1: 100 }]);
});

it('logs one start weight, the corrected one, after a failed attempt', async () => {
  const { server, account } = await signInNewMember();
  jest.spyOn(server.handlers, 'PATCH /me').mockReturnValueOnce({ status: 503 });
  await expect(completeOnboarding(account, answers)).rejects.toThrow('503');

  await completeOnboarding(account, { ...answers, startWeight: '90' });

  expect(account.store.getRecords('vitals')).toMatchObject([{ value1: 90 }]);
});

it('is not undone by a slow profile reply from before it', async () => {
  const { server, account } = await signInNewMember();
  const staleReply = { data: server.profile };
  server.handlers['GET /me'] = () => new Promise((resolve) => setTimeout(resolve, 50, staleReply));
  server.handlers['PATCH /me'] = () => ({ data: createProfile() });

  await Promise.all([account.sync.syncNow(), completeOnboarding(account, answers)]);

  expect(account.profileStore.getProfile().isOnboarded).toBe(true);
});

it('needs no first download afterwards', async () => {
  const { server, account } = await signInNewMember();
  server.handlers['PATCH /me'] = () => ({ data: createProfile() });
  await account.store.applyPull({ records: {} }, account.store.state.getState().position.cursor, {
    hasRecentRecords: false,
  });

  await completeOnboarding(account, answers);

  expect(account.store.state.getState().position.hasRecentRecords).toBe(true);
});

import { COACH_PROFILE, createCoachedMember, MEMBER_ID } from '../../test/coachFactories';
import { createTestPhone } from '../../test/createTestPhone';
import { createGlucoseReading } from '../../test/glucoseFactories';

import { createMemberLoader, pullMemberHistory } from './createMemberLoader';

async function createLoader() {
  const readings = [createGlucoseReading(100, -20), createGlucoseReading(110, -10)];
  const member = createCoachedMember({}, { glucose: readings });
  const phone = createTestPhone({ profile: COACH_PROFILE, handlers: member.handlers });
  return { ...member, readings, loadMember: createMemberLoader(await phone.signIn(), MEMBER_ID) };
}

it('downloads every page of the history', async () => {
  const { table, loadMember } = await createLoader();
  table.pageSize = 1;
  const { account } = await loadMember();

  await pullMemberHistory(account);

  expect(account.store.getRecords('glucose')).toHaveLength(2);
});

it.each([
  ['before', async () => undefined],
  ['after', pullMemberHistory],
])('removes a deleted record on a reload %s the history', async (_, pullHistory) => {
  const { table, readings, loadMember } = await createLoader();
  await pullHistory((await loadMember()).account);
  const modifiedAt = '2027-01-12T03:00:00.000Z';
  table.pushOperations([
    { collection: 'glucose', id: readings[0].id, action: 'delete', version: 'v2', modifiedAt },
  ]);

  const { account } = await loadMember();

  expect(account.store.getRecords('glucose').map(({ id }) => id)).toEqual([readings[1].id]);
});

it('follows a member who changes time zone', async () => {
  const { profile, loadMember } = await createLoader();
  await loadMember();
  profile.timeZone = 'America/Chicago';

  const { account } = await loadMember();

  expect(account.services.clock.getTimeZone()).toBe('America/Chicago');
});

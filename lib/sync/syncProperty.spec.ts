import { createTestPhone } from '../../test/createTestPhone';
import { assertSyncProperty } from '../../test/syncProperty';

it('converges two phones and loses no saved record', async () => {
  async function createMember() {
    const { server, services } = createTestPhone();
    server.table.pageSize = 2;
    return { apiUrl: services.apiUrl, token: 'token' };
  }

  await assertSyncProperty({ runCount: 500, createMember, expect });
});

import { createRemoteData } from './createRemoteData';

it('answers a burst of reloads during a request with one more request', async () => {
  let requestCount = 0;
  const remote = createRemoteData(async () => {
    requestCount += 1;
    if (requestCount === 1) for (let index = 0; index < 20; index++) void remote.reload();
    return requestCount;
  });

  await remote.reload();
  await new Promise((resolve) => setTimeout(resolve));

  expect(remote.state.getState().data).toBe(2);
});

it('keeps the last result after a failed reload', async () => {
  const remote = createRemoteData(
    jest.fn().mockResolvedValueOnce('first').mockRejectedValue(new Error()),
  );

  await remote.reload();
  await remote.reload();

  expect(remote.state.getState()).toEqual({ data: 'first', failure: 'failed' });
});

import { act, screen } from 'expo-router/testing-library';

import { createTip } from '../../test/lessonFactories';
import { renderApp } from '../../test/renderApp';

it('downloads failed content again after a successful sync', async () => {
  const { server, getAccount } = await renderApp({
    handlers: { 'GET /tips': () => ({ status: 503 }) },
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  server.handlers['GET /tips'] = () => ({ data: { tips: [createTip({ day: 1 })] } });

  await act(() => getAccount().sync.syncNow());

  expect(await screen.findByText('Tip 1')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createGlucoseReading } from '../../test/glucoseFactories';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';
import { createDenseHistory } from '../../test/reportFactories';

const route = '/reports';

it('check 11: creates a PDF of 30 days and opens the share sheet', async () => {
  const { services } = await renderApp({
    route,
    profile: { displayName: 'Mei Lin' },
    records: createDenseHistory(30),
  });

  await pressButton('Create and share PDF');

  expect(services.documentExporter.listSharedFiles()).toMatchObject([
    {
      fileName: 'Steadyleaf-report-Mei-Lin-2026-12-14-to-2027-01-12.pdf',
      content: expect.stringContaining('120 readings on 30 days'),
    },
  ]);
});

it('includes a pending reading while offline', async () => {
  const { services, getAccount } = await renderApp({ route, isOnline: false });
  await act(() => getAccount().store.saveRecord('glucose', createGlucoseReading(123)));

  await pressButton('Create and share PDF');

  expect(services.documentExporter.listSharedFiles()[0].content).toContain('1 reading on 1 day');
});

it('previews the figures of the selected range', async () => {
  const glucose = [createGlucoseReading(100), createGlucoseReading(200, -80 * 24 * 60)];
  await renderApp({ route, records: { glucose } });
  await screen.findByLabelText('100 mg/dL average');

  fireEvent.press(screen.getByRole('tab', { name: '90 days' }));

  expect(await screen.findByLabelText('150 mg/dL average')).toBeOnTheScreen();
});

it('says when the range has no entries', async () => {
  await renderApp({ route });

  expect(await screen.findByText(/Nothing is logged in these dates/)).toBeOnTheScreen();
});

it('shares a past report again with the questions that it had', async () => {
  const { services } = await renderApp({ route });
  fireEvent.changeText(screen.getByLabelText('Questions for your doctor'), 'Original question');
  await pressButton('Create and share PDF');
  fireEvent.changeText(screen.getByLabelText('Questions for your doctor'), 'Later question');

  await pressButton(/^Share 30-day report/);

  expect(services.documentExporter.listSharedFiles()[1].content).toContain('Original question');
});

it.each([
  ['create', /could not make the file/],
  ['share', /could not open the share sheet/],
] as const)(
  'shows a failure of the %s step and succeeds on retry',
  async (step, expectedMessage) => {
    const { services } = await renderApp({ route });
    services.documentExporter.setFailingStep(step);
    await pressButton('Create and share PDF');
    await screen.findByText(expectedMessage);
    services.documentExporter.setFailingStep(null);

    await pressButton('Try again');

    expect(services.documentExporter.listSharedFiles()).toHaveLength(1);
  },
);

it('shares a CSV file from the export screen', async () => {
  const { services } = await renderApp({ route: '/reports/export' });

  await pressButton('Export as CSV');

  expect(services.documentExporter.listSharedFiles()).toMatchObject([
    { fileName: 'Steadyleaf-data-2027-01-12.csv' },
  ]);
});

it('says offline that the export leaves out coach messages', async () => {
  await renderApp({ route: '/reports/export', isOnline: false });

  expect(await screen.findByText(/Coach messages are left out/)).toBeOnTheScreen();
});

import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createDeviceDocumentExporter } from './createDeviceDocumentExporter';

const mockMove = jest.fn();

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/random.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function MockEntry(...parts: (string | { uri: string })[]) {
    const uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    return {
      uri,
      create: jest.fn(),
      move: (target: { uri: string }, options: object) => mockMove(uri, target.uri, options),
    };
  }
  return { Directory: MockEntry, File: MockEntry, Paths: { cache: 'file:///cache' } };
});

const A4_PAPER = { width: 595, height: 842 };

it('prints at the paper size and without the system font scale', async () => {
  await createDeviceDocumentExporter().createPdf('report.pdf', '<p>Text</p>', A4_PAPER);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Text</p>',
    ...A4_PAPER,
    textZoom: 100,
  });
});

it('renames the printed file, replacing an earlier one', async () => {
  await createDeviceDocumentExporter().createPdf('report.pdf', '', A4_PAPER);

  expect(mockMove).toHaveBeenCalledWith(
    'file:///cache/Print/random.pdf',
    'file:///cache/exports/report.pdf',
    { overwrite: true },
  );
});

it('shares the renamed file with its type for Android and iOS', async () => {
  const exporter = createDeviceDocumentExporter();

  await exporter.shareFile(await exporter.createPdf('report.pdf', '', A4_PAPER));

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/exports/report.pdf',
    expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  );
});

import type { FakeFile } from './createFakeDocumentExporter';

/** The browser's share sheet: downloads a CSV file as it is, and a PDF as its printable HTML. */
export function downloadFakeFile({ fileName, mimeType, content }: FakeFile): void {
  const isPdf = mimeType === 'application/pdf';
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: isPdf ? 'text/html' : mimeType }));
  link.download = isPdf ? `${fileName}.html` : fileName;
  link.click();
}

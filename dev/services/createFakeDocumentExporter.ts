import type {
  DocumentExporter,
  ExportedFile,
  PaperSize,
} from '../../lib/services/DocumentExporter';

export interface FakeFile extends ExportedFile {
  /** The HTML of a PDF, or the text of a CSV file. */
  content: string;
  paperSize?: PaperSize;
}

type FailingStep = 'create' | 'share' | null;

export interface FakeDocumentExporter extends DocumentExporter {
  listSharedFiles(): FakeFile[];
  setFailingStep(step: FailingStep): void;
}

/** `onShare` stands in for the share sheet. */
export function createFakeDocumentExporter(
  onShare?: (file: FakeFile) => void,
): FakeDocumentExporter {
  const filesByUri = new Map<string, FakeFile>();
  const sharedFiles: FakeFile[] = [];
  let failingStep: FailingStep = null;

  async function storeFile(fields: Omit<FakeFile, 'uri'>): Promise<ExportedFile> {
    if (failingStep === 'create') throw new Error(`Simulated failure to create ${fields.fileName}`);
    const file = { ...fields, uri: `file:///exports/${encodeURIComponent(fields.fileName)}` };
    filesByUri.set(file.uri, file);
    return file;
  }

  return {
    createPdf: (fileName, content, paperSize) =>
      storeFile({ fileName, content, paperSize, mimeType: 'application/pdf' }),
    createCsv: (fileName, content) => storeFile({ fileName, content, mimeType: 'text/csv' }),
    async shareFile({ uri }) {
      if (failingStep === 'share') throw new Error(`Simulated failure to share ${uri}`);
      const file = filesByUri.get(uri);
      if (!file) throw new Error(`No file exists at ${uri}`);
      sharedFiles.push(file);
      onShare?.(file);
    },
    deleteFiles: async () => filesByUri.clear(),
    listSharedFiles: () => sharedFiles,
    setFailingStep(step) {
      failingStep = step;
    },
  };
}

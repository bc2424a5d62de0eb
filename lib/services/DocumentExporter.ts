/** In points (1/72 inch). */
export interface PaperSize {
  width: number;
  height: number;
}

export interface ExportedFile {
  uri: string;
  fileName: string;
  mimeType: 'application/pdf' | 'text/csv';
}

/** Makes files on the phone and hands them to the share sheet. */
export interface DocumentExporter {
  /** The page has no margins: `html` supplies its own padding. */
  createPdf(fileName: string, html: string, paperSize: PaperSize): Promise<ExportedFile>;
  createCsv(fileName: string, text: string): Promise<ExportedFile>;
  /** Resolves when the share sheet closes, whether or not the member chose a recipient. */
  shareFile(file: ExportedFile): Promise<void>;
  /** Deletes every file made here. They hold health data, so sign-out must call this. */
  deleteFiles(): Promise<void>;
}

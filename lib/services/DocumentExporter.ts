/** In points (1/72 inch). */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface ExportedFile {
  uri: string;
  fileName: string;
  mimeType: 'application/pdf' | 'text/csv';
}

/** Makes files on the phone and hands them to the share sheet. */
export interface DocumentExporter {
  createPdf(fileName: string, html: string, layout: PageLayout): Promise<ExportedFile>;
  createCsv(fileName: string, text: string): Promise<ExportedFile>;
  /** Resolves when the share sheet closes, whether or not the member chose a recipient. */
  shareFile(file: ExportedFile): Promise<void>;
  /** Deletes every file made here. They hold health data, so sign-out must call this. */
  deleteFiles(): Promise<void>;
}

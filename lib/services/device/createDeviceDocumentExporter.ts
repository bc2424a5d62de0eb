import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentExporter, ExportedFile } from '../DocumentExporter';

const TYPE_IDENTIFIERS: Record<ExportedFile['mimeType'], string> = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

/** The cache directory is excluded from device backups. */
function getOutputDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function getOutputFile(fileName: string): File {
  const outputDirectory = getOutputDirectory();
  outputDirectory.create({ idempotent: true });
  return new File(outputDirectory, fileName);
}

export function createDeviceDocumentExporter(): DocumentExporter {
  return {
    async createPdf(fileName, html, { width, height }) {
      const { uri } = await printToFileAsync({
        html,
        width,
        height,
        // Android's WebView otherwise applies the system font scale, which would overflow the pages.
        textZoom: 100,
      });
      const file = getOutputFile(fileName);
      await new File(uri).move(file, { overwrite: true });
      return { uri: file.uri, fileName, mimeType: 'application/pdf' };
    },

    async createCsv(fileName, text) {
      const file = getOutputFile(fileName);
      file.create({ overwrite: true });
      file.write(text);
      return { uri: file.uri, fileName, mimeType: 'text/csv' };
    },

    shareFile: ({ uri, fileName, mimeType }) =>
      shareAsync(uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType], dialogTitle: fileName }),

    async deleteFiles() {
      const outputDirectory = getOutputDirectory();
      if (outputDirectory.exists) outputDirectory.delete();
    },
  };
}

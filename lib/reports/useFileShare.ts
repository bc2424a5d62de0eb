import { useRef, useState } from 'react';

import type { ExportedFile } from '../services/DocumentExporter';
import { useServices } from '../services/ServicesContext';

type CreateFile = () => Promise<ExportedFile>;

export interface ShareFailure {
  step: 'create' | 'share';
  retry: () => void;
}

interface FileShare {
  /** Ignored while an earlier call is in progress. It never rejects: see `failure`. */
  shareFile: (createFile: CreateFile) => Promise<void>;
  isBusy: boolean;
  failure: ShareFailure | null;
}

/** Creates a file and opens the share sheet with it. */
export function useFileShare(): FileShare {
  const { documentExporter } = useServices();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<ShareFailure | null>(null);

  async function shareFile(createFile: CreateFile): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setFailure(null);
    let step: ShareFailure['step'] = 'create';
    try {
      const file = await createFile();
      step = 'share';
      await documentExporter.shareFile(file);
    } catch {
      setFailure({ step, retry: () => void shareFile(createFile) });
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return { shareFile, isBusy, failure };
}

import type { SyncSummary } from '../../lib/accounts/useSyncSummary';
import type { Tone } from '../../lib/theme/palettes';
import type { DrawingName } from '../ui/Drawing';
import type { IconName } from '../ui/Icon';

interface SyncAppearance {
  drawing: DrawingName;
  icon: IconName;
  tone: Tone;
}

export function getSyncAppearance(summary: SyncSummary): SyncAppearance {
  if (summary.refusedCount > 0) return { drawing: 'error', icon: 'warning', tone: 'warning' };
  if (!summary.isOnline) return { drawing: 'offline', icon: 'cloud-offline', tone: 'neutral' };
  if (summary.pendingCount > 0 || summary.hasFailed) {
    return { drawing: 'uploading', icon: 'cloud-upload', tone: 'warning' };
  }
  return { drawing: 'synced', icon: 'cloud-done', tone: 'success' };
}

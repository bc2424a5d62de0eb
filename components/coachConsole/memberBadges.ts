import type { MemberRisk, MemberRow } from '../../lib/api/generated';
import type { UnsentStatus } from '../../lib/chat/outboxStorage';
import { classifyWait, type WaitLevel } from '../../lib/chat/replyTime';
import { describeLowCount } from '../../lib/coachConsole/memberRows';
import { formatDuration } from '../../lib/time/formatTime';
import { MINUTE_MS } from '../../lib/time/localDate';
import { formatCount } from '../../lib/vitals/formatVital';
import type { StatusBadgeProps } from '../ui/StatusBadge';

const WAIT_APPEARANCES: Record<WaitLevel, Omit<StatusBadgeProps, 'label'>> = {
  on_time: { icon: 'time', tone: 'brand' },
  late: { icon: 'hourglass', tone: 'warning' },
  overdue: { icon: 'flag', tone: 'danger' },
};

export const UNSENT_BADGES: Record<UnsentStatus, StatusBadgeProps> = {
  failed: { icon: 'alert-circle', tone: 'danger', label: 'Reply not sent' },
  queued: { icon: 'cloud-upload', tone: 'neutral', label: 'Reply waiting to send' },
  draft: { icon: 'create', tone: 'neutral', label: 'Draft' },
};

export function getWaitBadge(
  waitingSince: string,
  now: Date,
): StatusBadgeProps & { description: string } {
  const durationMs = now.getTime() - Date.parse(waitingSince);
  const level = classifyWait(durationMs);
  const label = durationMs < MINUTE_MS ? 'Just now' : formatDuration(durationMs);
  const description = `${level === 'overdue' ? 'Overdue, waiting' : 'Waiting'} ${label}`;
  return { ...WAIT_APPEARANCES[level], label, description };
}

export function getRiskBadge(risk: MemberRisk, member: MemberRow): StatusBadgeProps {
  switch (risk) {
    case 'lows': {
      const label = describeLowCount(member.lowEpisodeCount, member.hasSevereLow);
      return member.hasSevereLow
        ? { icon: 'alert-circle', tone: 'severeLow', label }
        : { icon: 'arrow-down-circle', tone: 'low', label };
    }
    case 'very_highs': {
      const label = `${formatCount(member.veryHighCount, 'very high')} this week`;
      return { icon: 'warning', tone: 'veryHigh', label };
    }
    case 'silence':
      return { icon: 'moon', tone: 'neutral', label: `Quiet for ${member.silentDayCount} days` };
  }
}

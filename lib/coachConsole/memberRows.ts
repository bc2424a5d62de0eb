import type { Condition, MemberRow } from '../api/generated';
import { formatReadingPercent } from '../glucose/glucoseStatistics';
import { formatNumber } from '../input/parseNumber';
import { HOUR_MS } from '../time/localDate';

const REPLY_TARGET_MS = 12 * HOUR_MS;
const OVERDUE_AFTER_MS = 24 * HOUR_MS;

const CONDITION_LABELS: Record<Condition, string> = {
  prediabetes: 'Prediabetes',
  type2: 'Type 2',
  insulin_start: 'Starting insulin',
};

export type MemberFilter = 'waiting' | 'at_risk' | 'all';
export type WaitLevel = 'on_time' | 'late' | 'overdue';

export function getMemberName(member: Pick<MemberRow, 'displayName' | 'email'>): string {
  return member.displayName || member.email;
}

export function classifyWait(durationMs: number): WaitLevel {
  if (durationMs > OVERDUE_AFTER_MS) return 'overdue';
  return durationMs > REPLY_TARGET_MS ? 'late' : 'on_time';
}

function getRiskRank({ hasSevereLow, risks }: MemberRow): number {
  return hasSevereLow ? -1 : ['lows', 'very_highs', 'silence'].indexOf(risks[0]);
}

/** Keeps the server's order, except that `at_risk` puts the most urgent risk first. */
export function filterMembers(members: readonly MemberRow[], filter: MemberFilter): MemberRow[] {
  if (filter === 'all') return [...members];
  if (filter === 'waiting') return members.filter((member) => member.waitingSince !== null);
  return members
    .filter((member) => member.risks.length > 0)
    .sort((first, second) => getRiskRank(first) - getRiskRank(second));
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase();
}

/** Every word of `query` must occur in the name or address. Ignores case, accents and apostrophes. */
export function searchMembers(members: readonly MemberRow[], query: string): MemberRow[] {
  const words = normalizeText(query).split(/\s+/);
  return members.filter(({ displayName, email }) => {
    const text = normalizeText(`${displayName} ${email}`);
    return words.every((word) => text.includes(word));
  });
}

/** Returns `Type 2 · week 6`. */
export function describeEnrolment(condition: Condition | null, week?: number | null): string {
  return condition && week ? `${CONDITION_LABELS[condition]} · week ${week}` : 'Still setting up';
}

function describeHeadlineFigure(member: MemberRow): string | null {
  const { condition, readingCount, inRangeCount, weightLossPercent } = member;
  // A risk badge takes the figure's place, so weight loss never reads as progress beside very highs.
  if (member.risks.length > 0) return null;
  const prefersWeight = condition === 'prediabetes' || readingCount === 0;
  if (prefersWeight && weightLossPercent && weightLossPercent > 0) {
    return `${formatNumber(weightLossPercent, 1)}% weight lost`;
  }
  if (readingCount === 0) return null;
  return `${formatReadingPercent((100 * inRangeCount) / readingCount)} of readings in range`;
}

export function describeProgress(member: MemberRow): string {
  return [describeEnrolment(member.condition, member.currentWeek), describeHeadlineFigure(member)]
    .filter(Boolean)
    .join(' · ');
}

export function describeLastMessage({ lastMessage }: MemberRow): string {
  if (!lastMessage) return 'No messages yet';
  const text = lastMessage.text.replace(/\s+/g, ' ');
  if (lastMessage.senderKind === 'member') return text || 'Sent a photo';
  return `Coach: ${text || 'sent a photo'}`;
}

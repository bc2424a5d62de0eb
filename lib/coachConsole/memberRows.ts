import type { Condition, MemberRow } from '../api/generated';
import type { UnsentStatus } from '../chat/outboxStorage';
import { formatReadingPercent } from '../glucose/glucoseStatistics';
import { formatNumber } from '../input/parseNumber';
import { formatDuration } from '../time/formatTime';
import { MINUTE_MS } from '../time/localDate';
import { formatCount } from '../vitals/formatVital';

const CONDITION_LABELS: Record<Condition, string> = {
  prediabetes: 'Prediabetes',
  type2: 'Type 2',
  insulin_start: 'Starting insulin',
};

export type MemberFilter = 'waiting' | 'at_risk' | 'new' | 'all';
/** By member id. */
export type UnsentStatuses = Partial<Record<string, UnsentStatus | null>>;

export function getMemberName(member: Pick<MemberRow, 'displayName' | 'email'>): string {
  return member.displayName || member.email;
}

function getRiskRank({ hasSevereLow, risks }: MemberRow): number {
  return hasSevereLow ? -1 : ['lows', 'very_highs', 'silence'].indexOf(risks[0]);
}

/** Zero unless the conversation ends with a coach's message. */
function getLastReplyTime({ lastMessage }: MemberRow): number {
  return lastMessage?.senderKind === 'coach' ? Date.parse(lastMessage.sentAt) : 0;
}

/** Writing to a member moves them behind the others with the same risk. */
function compareRisks(first: MemberRow, second: MemberRow): number {
  return (
    getRiskRank(first) - getRiskRank(second) || getLastReplyTime(first) - getLastReplyTime(second)
  );
}

/** Keeps the server's order, except that `at_risk` puts the most urgent risk first. */
export function filterMembers(
  members: readonly MemberRow[],
  filter: MemberFilter,
  unsentStatuses: UnsentStatuses = {},
): MemberRow[] {
  switch (filter) {
    case 'waiting':
      return members.filter(
        ({ id, waitingSince }) => waitingSince !== null || unsentStatuses[id] === 'failed',
      );
    case 'at_risk':
      return members.filter(({ risks }) => risks.length > 0).sort(compareRisks);
    case 'new':
      return members.filter(({ isNew }) => isNew);
    case 'all':
      return [...members];
  }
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

/** Returns the enrolment, then the headline figure if there is one. */
export function listProgressFacts(member: MemberRow): string[] {
  const enrolment = describeEnrolment(member.condition, member.currentWeek);
  const figure = describeHeadlineFigure(member);
  return figure ? [enrolment, figure] : [enrolment];
}

export function describeLastMessage({ lastMessage, isNew }: MemberRow, now: Date): string {
  if (!lastMessage) return 'No messages yet';
  const text = lastMessage.text.replace(/\s+/g, ' ');
  if (lastMessage.senderKind === 'member') return text || 'Sent a photo';
  const ageMs = now.getTime() - Date.parse(lastMessage.sentAt);
  const age = ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
  return `${isNew ? 'Previous coach' : 'Coach'}, ${age}: ${text || 'sent a photo'}`;
}

export function describeLowCount(episodeCount: number, hasSevereLow: boolean): string {
  if (!hasSevereLow) return `${formatCount(episodeCount, 'low')} this week`;
  return episodeCount === 1
    ? '1 very low this week'
    : `${episodeCount} lows this week, went very low`;
}

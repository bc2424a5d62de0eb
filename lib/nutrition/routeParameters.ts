import type { LocalDate } from '../time/localDate';

/** Returns `text` if it is a real `YYYY-MM-DD` date no later than `today`. Links can hold anything. */
export function parsePastDate(text: string | undefined, today: LocalDate): LocalDate | undefined {
  if (text === undefined || text > today) return undefined;
  return new Date(text).toJSON()?.slice(0, 10) === text ? text : undefined;
}

export function parsePlannedServings(text: string | undefined): number | undefined {
  const servings = Number(text);
  return servings >= 0.25 && servings <= 10 ? servings : undefined;
}

import { getEmergencyNumber } from '../accounts/countries';
import type { MemberProfile } from '../accounts/useAccount';
import { formatGlucose, formatGlucoseValue } from '../glucose/glucoseUnits';
import { formatNumber } from '../input/parseNumber';
import { getMealCarbTarget } from '../nutrition/recipes';
import { formatHba1c } from '../vitals/hba1c';
import { resolveWeightGoal } from '../vitals/weightGoal';
import { convertWeightFromKg, formatWeight } from '../vitals/weightUnits';

/** Matches `<name>`, `<name 7>` and `<name 70-130>`. */
const PLACEHOLDER_PATTERN = /<([a-z][a-z1 ]*?)(?: ([\d.]+)(?:-([\d.]+))?)?>/g;
/** Matches the space between a number and a unit symbol, as in `15 g`. */
const UNIT_SPACE_PATTERN = /(\d) (?=g\b|°)/g;
const NO_BREAK_SPACE = '\u00a0';

/** `amount` and `upperAmount` are in the stored unit: mg/dL, kg or percent. */
type Formatter = (profile: MemberProfile, amount: number, upperAmount: number) => string;

function getGoalWeightKg(profile: MemberProfile): number {
  const goal = resolveWeightGoal(profile);
  return goal?.kind === 'lose' ? goal.goalWeightKg : profile.startWeightKg;
}

const FORMATTERS: Record<string, Formatter | undefined> = {
  glucose: ({ glucoseUnit }, valueMgdl, upperMgdl) =>
    upperMgdl
      ? `${formatGlucoseValue(valueMgdl, glucoseUnit)}–${formatGlucose(upperMgdl, glucoseUnit)}`
      : formatGlucose(valueMgdl, glucoseUnit),
  // These are rules of thumb, so pounds are whole: 0.5 kg reads as 1 lb.
  weight: ({ weightUnit }, weightKg) =>
    weightUnit === 'kg'
      ? `${weightKg} kg`
      : `${formatNumber(convertWeightFromKg(weightKg, weightUnit))} lb`,
  hba1c: ({ hba1cUnit }, percent) => formatHba1c(percent, hba1cUnit),
  'goal weight': (profile) => formatWeight(getGoalWeightKg(profile), profile.weightUnit),
  'weight to lose': (profile) =>
    formatWeight(profile.startWeightKg - getGoalWeightKg(profile), profile.weightUnit),
  'daily carbs': ({ dailyCarbG }) => `${dailyCarbG} g`,
  'meal carbs': ({ dailyCarbG }) =>
    `${Math.round(getMealCarbTarget('lunch', dailyCarbG) / 5) * 5} g`,
  'step goal': ({ stepGoal }) => `${formatNumber(stepGoal)} steps`,
  'activity goal': ({ weeklyActivityMinutes }) => `${weeklyActivityMinutes} minutes`,
  'emergency number': getEmergencyNumber,
};

/** Replaces placeholders with figures in the member's units. An unknown one stays as written. */
export function fillText(text: string, profile: MemberProfile): string {
  const joinedText = text.replace(UNIT_SPACE_PATTERN, `$1${NO_BREAK_SPACE}`);
  return joinedText.replace(
    PLACEHOLDER_PATTERN,
    (placeholder, name: string, amount, upperAmount) => {
      const figure = FORMATTERS[name]?.(profile, Number(amount), Number(upperAmount));
      return figure?.replace(' ', NO_BREAK_SPACE) ?? placeholder;
    },
  );
}

/** Applies `fillText` to every string in a copy of the JSON value `content`. */
export function fillContent<Content>(content: Content, profile: MemberProfile): Content {
  return JSON.parse(JSON.stringify(content), (_key, value: unknown) =>
    typeof value === 'string' ? fillText(value, profile) : value,
  );
}

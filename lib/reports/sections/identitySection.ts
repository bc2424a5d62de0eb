import type { Condition, Sex } from '../../api/generated';
import { GLUCOSE_UNIT_LABELS } from '../../glucose/glucoseUnits';
import { countDaysBetween } from '../../time/localDate';
import { HBA1C_UNIT_LABELS } from '../../vitals/hba1c';
import {
  createHeading,
  createParagraph,
  createSection,
  type Block,
  type Section,
} from '../document/blocks';
import { markup } from '../document/markup';
import { TITLE_HEIGHT_PX } from '../document/styles';
import { formatPeriod, formatReportDate } from '../formatReport';
import type { ReportSummary } from '../summarizeReport';

const CONDITION_TERMS: Record<Condition, string> = {
  prediabetes: 'prediabetes',
  type2: 'type 2 diabetes',
  insulin_start: 'starting insulin',
};
const SEX_TERMS: Record<Sex, string> = { female: 'female', male: 'male', other: 'sex: other' };

export function createIdentitySection(
  { profile, range, today, isEmpty }: ReportSummary,
  memberName: string,
  isHistoryIncomplete: boolean,
): Section {
  const { birthYear, sex, condition, maternityStatus, glucoseUnit, weightUnit, hba1cUnit } =
    profile;
  const identity = [
    memberName,
    birthYear && `born ${birthYear}`,
    sex && SEX_TERMS[sex],
    condition && CONDITION_TERMS[condition],
    maternityStatus !== 'none' && maternityStatus,
  ];
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const title: Block = { content: markup`<h1>Health report</h1>`, heightPx: TITLE_HEIGHT_PX };
  const warnings = [
    isEmpty && 'Nothing was logged in these dates.',
    isHistoryIncomplete &&
      'This phone did not hold all older entries, so the report may be incomplete, and taken doses may count as missed.',
    maternityStatus === 'pregnant' &&
      'The glucose ranges in this report are not those for pregnancy.',
  ];
  return createSection(
    [],
    [
      title,
      createParagraph(identity.filter(Boolean).join(' · '), 'strong'),
      createParagraph(
        `${formatPeriod(range)} (${dayCount} days) · glucose in ${GLUCOSE_UNIT_LABELS[glucoseUnit]}, ` +
          `HbA1c in ${HBA1C_UNIT_LABELS[hba1cUnit]}, weight in ${weightUnit}`,
      ),
      createParagraph(
        `Self-recorded in the Steadyleaf app and not verified. Times are local to where each entry was made. Made ${formatReportDate(today)}.`,
        'muted',
      ),
      ...warnings.flatMap((warning) => (warning ? [createParagraph(warning, 'strong')] : [])),
    ],
  );
}

export function createQuestionSection(questions: string): Section {
  const lines = questions.split('\n').filter((line) => line.trim() !== '');
  return createSection(
    [createHeading('My questions')],
    lines.map((line) => createParagraph(line)),
  );
}

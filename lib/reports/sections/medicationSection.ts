import { calculateAdherence, type Adherence } from '../../medications/adherence';
import { isInsulinKind } from '../../medications/drugClasses';
import { formatRegimen } from '../../medications/formatMedication';
import { listMedicationChanges } from '../../medications/scheduleChanges';
import type { Medication } from '../../medications/types';
import { formatCount } from '../../vitals/formatVital';
import {
  createHeading,
  createParagraph,
  createRowFactory,
  createSection,
  type BlockGroup,
  type Section,
} from '../document/blocks';
import { formatReportDate } from '../formatReport';
import type { ReportSummary } from '../summarizeReport';

const createMedicationRow = createRowFactory([
  { widthPx: 150, className: 'strong' },
  { widthPx: 272 },
  { widthPx: 250 },
]);
const createChangeRow = createRowFactory([
  { widthPx: 16 },
  { widthPx: 80, className: 'muted' },
  { widthPx: 576, className: 'muted' },
]);

function describeAdherence({
  percent,
  takenCount,
  totalCount,
  skippedCount,
  missedCount,
}: Adherence): string {
  return `${percent}%: ${takenCount} of ${totalCount}, ${skippedCount} skipped, ${missedCount} missed`;
}

function createMedicationGroup(
  medication: Medication,
  { records, range, now }: ReportSummary,
): BlockGroup {
  const changes = listMedicationChanges(medication).filter(({ date }) => date <= range.endDate);
  const { type, schedule } = changes[changes.length - 1];
  const adherence = calculateAdherence([medication], records.doseLogs, range, now);
  const takenCount = records.doseLogs.filter(
    (log) => log.medicationId === medication.id && log.status === 'taken',
  ).length;
  return {
    blocks: [
      createMedicationRow(
        [
          medication.name,
          type === 'stopped' ? `Stopped; was ${formatRegimen(schedule)}` : formatRegimen(schedule),
          adherence.percent === null
            ? `${formatCount(takenCount, 'dose')} logged`
            : describeAdherence(adherence),
        ],
        'opening',
      ),
      ...changes
        .filter(({ date }) => date >= range.startDate)
        // A change of time zone shifts the dose times, which a doctor needs to know for insulin.
        .filter((change) => change.type !== 'moved' || isInsulinKind(medication.kind))
        .map(({ date, description }) =>
          createChangeRow(['', formatReportDate(date), description], 'plain'),
        ),
    ],
  };
}

export function createMedicationSection(summary: ReportSummary): Section {
  const { medications } = summary.records;
  if (medications.length === 0) {
    return createSection(
      [createHeading('Medications')],
      [createParagraph('None listed for these dates.')],
    );
  }
  return {
    heading: [
      createHeading(
        'Medications',
        'Adherence is self-reported: scheduled doses marked as taken. “Added” means added to the app',
      ),
    ],
    groups: [...medications]
      .sort((first, second) => first.name.localeCompare(second.name))
      .map((medication) => createMedicationGroup(medication, summary)),
  };
}

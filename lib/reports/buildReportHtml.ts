import type { PaperSize } from '../services/DocumentExporter';
import { renderPages } from './document/renderPages';
import { formatPeriod } from './formatReport';
import { createGlucoseSection } from './sections/glucoseSection';
import { createIdentitySection, createQuestionSection } from './sections/identitySection';
import { createLogbookSection } from './sections/logbookSection';
import { createLowSections } from './sections/lowSection';
import { createMeasureSection } from './sections/measureSection';
import { createMedicationSection } from './sections/medicationSection';
import type { ReportSummary } from './summarizeReport';

export interface ReportOptions {
  memberName: string;
  questions: string;
  paperSize: PaperSize;
  /** The phone has not downloaded, or cannot read, part of the member's history. */
  isHistoryIncomplete: boolean;
}

export function buildReportHtml(summary: ReportSummary, options: ReportOptions): string {
  const { memberName, questions, paperSize, isHistoryIncomplete } = options;
  const lowSections = createLowSections(summary);
  const periodLabel = formatPeriod(summary.range);
  const summarySections = [
    createIdentitySection(summary, memberName, isHistoryIncomplete),
    createQuestionSection(questions),
    lowSections.latest,
    createGlucoseSection(summary),
    createMeasureSection(summary),
    createMedicationSection(summary),
    lowSections.earlier,
  ];
  return renderPages({
    title: `Health report: ${memberName}, ${periodLabel}`,
    memberName,
    periodLabel,
    paperSize,
    parts: [summarySections, [createLogbookSection(summary)]],
  });
}

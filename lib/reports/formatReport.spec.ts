import { A4_PAPER, buildReportFileName, getPaperSize, LETTER_PAPER } from './formatReport';

const RANGE = { startDate: '2026-12-14', endDate: '2027-01-12' };

it.each([
  ['Mei Lin', 'Mei-Lin-'],
  ['', ''],
  ['../../Ravi s/o Kumar?', 'Ravi-s-o-Kumar-'],
  ['José 林', 'José-林-'],
  ['a'.repeat(80), `${'a'.repeat(40)}-`],
])('builds a file name for the name "%s"', (memberName, expectedPart) => {
  expect(buildReportFileName(memberName, RANGE)).toBe(
    `Steadyleaf-report-${expectedPart}2026-12-14-to-2027-01-12.pdf`,
  );
});

it.each([
  ['US', LETTER_PAPER],
  ['SG', A4_PAPER],
])('selects the paper size of %s', (country, expectedSize) => {
  expect(getPaperSize(country)).toBe(expectedSize);
});

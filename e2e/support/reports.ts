import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { PaperSize } from '../../lib/services/DocumentExporter';

const POINTS_PER_INCH = 72;

/** Presses `buttonName` and returns the file that reaches the browser's stand-in for the share sheet. */
export async function receiveSharedFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}

/** Prints `html` with Chromium. Returns the text of each PDF page, and each page's content height in pixels. */
export async function printPages(page: Page, html: string, { width, height }: PaperSize) {
  await page.setContent(html);
  const pdf = await page.pdf({
    width: `${width / POINTS_PER_INCH}in`,
    height: `${height / POINTS_PER_INCH}in`,
  });
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  return {
    pageTexts: text.split('\f').slice(0, -1),
    pageHeightsPx: await page
      .locator('.page')
      .evaluateAll((elements) => elements.map((element) => element.clientHeight)),
  };
}

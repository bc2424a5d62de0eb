import cautions from './cautionText.json';

export function listCarbCutCautions(activeDrugClasses: ReadonlySet<string>): string[] {
  return cautions
    .filter(({ drugClasses }) => drugClasses.some((drugClass) => activeDrugClasses.has(drugClass)))
    .map(({ text }) => text);
}

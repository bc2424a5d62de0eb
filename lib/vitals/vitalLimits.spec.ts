import cases from '../../server/contracts/vital_limit_cases.json';
import { parseActivityMinutes } from './activity';
import { parseDiastolic, parseSystolic } from './bloodPressure';
import { parseHba1c } from './hba1c';
import { parseSteps } from './steps';
import { parseWeight } from './weightUnits';

const VALIDATORS: Record<string, (text1: string, text2: string) => boolean> = {
  weight: (text) => parseWeight(text, 'kg').isValid,
  hba1c: (text) => parseHba1c(text, 'percent').isValid,
  bp: (text1, text2) => parseSystolic(text1).isValid && parseDiastolic(text2, text1).isValid,
  steps: (text) => parseSteps(text).isValid,
};

describe('limits shared with the server', () => {
  it.each(cases.vitals)('$type $value1/$value2 has isValid $isValid', (limitCase) => {
    const { type, value1, value2, isValid } = limitCase;

    expect(VALIDATORS[type](String(value1), String(value2 ?? ''))).toBe(isValid);
  });

  it.each(cases.activityMinutes)(
    '$minutes minutes has isValid $isValid',
    ({ minutes, isValid }) => {
      expect(parseActivityMinutes(String(minutes)).isValid).toBe(isValid);
    },
  );
});

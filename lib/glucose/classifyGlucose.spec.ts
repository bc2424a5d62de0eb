import cases from '../../server/contracts/glucose_cases.json';

import { classifyGlucose } from './classifyGlucose';

it.each(cases.feedback)(
  'classifies $valueMgdl mg/dL, $context, as $feedback',
  ({ valueMgdl, context, feedback }) => {
    expect(classifyGlucose(valueMgdl, context)).toBe(feedback);
  },
);

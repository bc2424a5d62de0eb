import cases from '../../server/contracts/message_cases.json';

import { validateMessage } from './messageText';

test.each(cases)('validates $name', ({ unit, count, hasImage, expectedCode }) => {
  expect(validateMessage(unit.repeat(count), hasImage)).toBe(expectedCode);
});

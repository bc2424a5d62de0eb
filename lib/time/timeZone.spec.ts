import { getLocalStamp, getZonedInstant } from './timeZone';

describe('getZonedInstant', () => {
  it.each([
    ['an ordinary time', '2027-01-12', '21:00', 'America/New_York', '2027-01-13T02:00'],
    ['a skipped time', '2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:00'],
    ['a time after the gap', '2027-03-14', '08:00', 'America/New_York', '2027-03-14T12:00'],
    ['a repeated time', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30'],
    ['a time after the repeat', '2027-11-07', '02:00', 'America/New_York', '2027-11-07T07:00'],
    ['a half-hour offset', '2027-01-12', '00:00', 'Asia/Kolkata', '2027-01-11T18:30'],
  ])('resolves %s', (_, localDate, timeOfDay, timeZone, expectedInstant) => {
    expect(getZonedInstant(localDate, timeOfDay, timeZone)).toEqual(
      new Date(`${expectedInstant}Z`),
    );
  });
});

describe('getLocalStamp', () => {
  it('starts the new date at local midnight', () => {
    expect(getLocalStamp(new Date('2027-01-11T16:00:30Z'), 'Asia/Singapore')).toEqual({
      localDate: '2027-01-12',
      utcOffsetMinutes: 480,
    });
  });
});

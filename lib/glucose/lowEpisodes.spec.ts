import cases from '../../server/contracts/glucose_cases.json';
import {
  createGlucoseReading,
  createOffScaleReading,
  getTestInstant,
} from '../../test/glucoseFactories';

import { listLowEpisodes } from './lowEpisodes';

it.each(cases.lowEpisodes)(
  'finds the episode starts for: $name',
  ({ readings, episodeStartMinutes }) => {
    const episodes = listLowEpisodes(
      readings.map(({ minute, valueMgdl, display }) =>
        display ? createOffScaleReading(display, minute) : createGlucoseReading(valueMgdl, minute),
      ),
    );

    expect(episodes.map((episode) => new Date(episode.readings[0].takenAt))).toEqual(
      episodeStartMinutes.map(getTestInstant),
    );
  },
);

it.each([
  [53, true],
  [54, false],
])('sets isSevere for a lowest value of %d mg/dL to %s', (lowestMgdl, isSevere) => {
  expect(
    listLowEpisodes([createGlucoseReading(lowestMgdl), createGlucoseReading(66, 15)]),
  ).toMatchObject([{ lowestReading: { valueMgdl: lowestMgdl }, isSevere }]);
});

it.each([
  [60, expect.objectContaining({ valueMgdl: 70 })],
  [61, null],
])(
  'links a recovery %d minutes after the low only within the episode gap',
  (minute, expectedRecovery) => {
    expect(
      listLowEpisodes([createGlucoseReading(62), createGlucoseReading(70, minute)])[0].recovery,
    ).toEqual(expectedRecovery);
  },
);

it('ranks LO below the lowest measured value', () => {
  const readings = [createGlucoseReading(20), createOffScaleReading('lo', 15)];

  expect(listLowEpisodes(readings)).toMatchObject([{ lowestReading: { display: 'lo' } }]);
});

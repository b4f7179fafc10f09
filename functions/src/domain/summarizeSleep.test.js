import fc from 'fast-check';
import { summarizeSleep } from './summarizeSleep.js';

const timeZone = 'Europe/Berlin';

/** `start` and `end` are `DDTHH:mm` in Berlin in January 2027. */
function buildInterval(start, end, overrides) {
  const formatInstant = (dayTime) => `2027-01-${dayTime}:00+01:00`;
  return {
    start: formatInstant(start),
    end: formatInstant(end),
    stage: 'asleep',
    source: 'watch',
    ...overrides,
  };
}

function listSleepMinutes(intervals) {
  return summarizeSleep({ intervals, timeZone }).map(({ sleepMinutes }) => sleepMinutes);
}

describe('summarizeSleep', () => {
  it('counts only the source that recorded most', () => {
    const intervals = [
      buildInterval('07T23:20', '08T06:40', { source: 'ring' }),
      buildInterval('07T23:00', '08T06:30'),
    ];

    expect(listSleepMinutes(intervals)).toEqual([450]);
  });

  it('counts overlapping stages once', () => {
    const intervals = [
      buildInterval('08T00:00', '08T06:00'),
      buildInterval('08T01:00', '08T02:00'),
      buildInterval('08T04:00', '08T05:00'),
    ];

    expect(listSleepMinutes(intervals)).toEqual([360]);
  });

  it('excludes time in bed between asleep intervals', () => {
    const intervals = [
      buildInterval('07T22:00', '08T07:00', { stage: 'inBed' }),
      buildInterval('07T23:00', '08T03:00'),
      buildInterval('08T03:30', '08T06:30'),
    ];

    expect(listSleepMinutes(intervals)).toEqual([420]);
  });

  it('returns no value for time in bed alone', () => {
    expect(listSleepMinutes([buildInterval('07T22:00', '08T07:00', { stage: 'inBed' })])).toEqual(
      [],
    );
  });

  it('subtracts only the awake time of the counted source', () => {
    const intervals = [
      buildInterval('08T00:00', '08T06:00'),
      buildInterval('08T02:00', '08T02:10', { stage: 'awake' }),
      buildInterval('08T04:00', '08T04:30', { stage: 'awake', source: 'ring' }),
    ];

    expect(listSleepMinutes(intervals)).toEqual([350]);
  });

  it('does not add a nap to the night', () => {
    const intervals = [
      buildInterval('07T23:30', '08T06:30'),
      buildInterval('08T14:00', '08T14:40'),
    ];

    expect(listSleepMinutes(intervals)).toEqual([420]);
  });

  it.each([
    ['08T04:59', 241],
    ['08T05:00', 180],
  ])(
    'splits a sleep at a gap of two hours: resuming at %s gives %i',
    (resumeTime, expectedMinutes) => {
      const intervals = [
        buildInterval('08T00:00', '08T03:00'),
        buildInterval(resumeTime, '08T06:00'),
      ];

      expect(listSleepMinutes(intervals)).toEqual([expectedMinutes]);
    },
  );

  it.each([
    ['07T18:00', '08T00:30'],
    ['08T17:00', '08T23:30'],
  ])('assigns a sleep from %s to %s to its local wake date', (start, end) => {
    expect(summarizeSleep({ intervals: [buildInterval(start, end)], timeZone })).toEqual([
      { date: '2027-01-08', sleepMinutes: 390 },
    ]);
  });
});

describe('summarizeSleep properties', () => {
  const formatMinute = (minute) => new Date(Date.UTC(2027, 2, 26, 0, minute)).toISOString();
  const intervalsArbitrary = fc.array(
    fc
      .record({
        startMinute: fc.nat(4000),
        minuteCount: fc.integer({ min: 1, max: 500 }),
        stage: fc.constantFrom('asleep', 'asleep', 'awake', 'inBed'),
        source: fc.constantFrom('watch', 'ring'),
      })
      .map(({ startMinute, minuteCount, ...fields }) => ({
        ...fields,
        start: formatMinute(startMinute),
        end: formatMinute(startMinute + minuteCount),
      })),
  );

  function splitInterval(interval) {
    const middle = new Date(
      (Date.parse(interval.start) + Date.parse(interval.end)) / 2,
    ).toISOString();
    return [
      { ...interval, end: middle },
      { ...interval, start: middle },
    ];
  }

  function copyToOtherSource(interval) {
    return [interval, { ...interval, source: `${interval.source} copy` }];
  }

  it.each([
    ['reversed', (intervals) => [...intervals].reverse()],
    ['repeated', (intervals) => [...intervals, ...intervals]],
    ['split in two', (intervals) => intervals.flatMap(splitInterval)],
    ['copied by another source', (intervals) => intervals.flatMap(copyToOtherSource)],
  ])('returns the same result when the intervals are %s', (_description, transformIntervals) => {
    fc.assert(
      fc.property(intervalsArbitrary, (intervals) => {
        expect(summarizeSleep({ intervals: transformIntervals(intervals), timeZone })).toEqual(
          summarizeSleep({ intervals, timeZone }),
        );
      }),
    );
  });
});

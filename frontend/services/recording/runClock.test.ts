import { createClockStandIn, START_TIME_MS } from '../../dev/standIns/clock';
import { createMemoryStorage } from '../../dev/standIns/persistentState';
import { createRunClock } from './runClock';

const HOUR_SEC = 3600;

function startClock() {
  const deviceClock = createClockStandIn(createMemoryStorage());
  const runClock = createRunClock(deviceClock, START_TIME_MS);
  /** Takes and returns timestamps as seconds after the start. */
  const convertSeconds = (seconds: number[]) =>
    runClock
      .convertFixes(
        seconds.map((second) => ({
          lat: 51.5,
          lon: 0,
          accuracyM: 5,
          altitudeM: null,
          timestampMs: START_TIME_MS + second * 1000,
        })),
      )
      .map((fix) => (fix.timestampMs - START_TIME_MS) / 1000);
  return { deviceClock, runClock, convertSeconds };
}

describe.each([HOUR_SEC, 20, -20, -HOUR_SEC])('with the wall clock set by %d s', (changeSec) => {
  function changeClockAfter100Sec() {
    const clocks = startClock();
    clocks.deviceClock.advance(100_000);
    clocks.deviceClock.adjustWallClock(changeSec * 1000);
    return clocks;
  }

  it('counts only the time that has passed', () => {
    expect(changeClockAfter100Sec().runClock.getNowMs()).toBe(START_TIME_MS + 100_000);
  });

  it('joins the fixes of a batch from before and after the change', () => {
    const { deviceClock, convertSeconds } = changeClockAfter100Sec();
    deviceClock.advance(2000);

    expect(convertSeconds([99, 100, 101 + changeSec, 102 + changeSec])).toEqual([
      99, 100, 101, 102,
    ]);
  });

  it('converts a batch that is longer than the change', () => {
    const { deviceClock, convertSeconds } = changeClockAfter100Sec();
    deviceClock.advance(60_000);
    const expectedSeconds = Array.from({ length: 60 }, (_, index) => 101 + index);

    expect(convertSeconds(expectedSeconds.map((second) => second + changeSec))).toEqual(
      expectedSeconds,
    );
  });

  it('keeps satellite timestamps, also hours later', () => {
    const { deviceClock, convertSeconds } = changeClockAfter100Sec();
    deviceClock.advance(2 * HOUR_SEC * 1000);

    expect(convertSeconds([7299, 7300])).toEqual([7299, 7300]);
  });
});

it('converts a late fix from a setting that has since been undone', () => {
  const { deviceClock, runClock, convertSeconds } = startClock();
  deviceClock.adjustWallClock(HOUR_SEC * 1000);
  runClock.getNowMs();
  deviceClock.advance(10_000);
  deviceClock.adjustWallClock(-HOUR_SEC * 1000);

  expect(convertSeconds([9 + HOUR_SEC, 10])).toEqual([9, 10]);
});

it('starts at notBeforeMs when the wall clock is earlier', () => {
  const { deviceClock } = startClock();

  expect(createRunClock(deviceClock, START_TIME_MS + 5000).getNowMs()).toBe(START_TIME_MS + 5000);
});

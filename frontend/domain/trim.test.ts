import { createGaussianNoise, createTrack, START_MS, type TrackLeg } from '../test/tracks';
import { offsetCoordinate } from './geo';
import type { LocationFix } from './models';
import { findForgottenFinishMs } from './trim';

const run = (durationSec: number): TrackLeg => ({ durationSec, speedMps: 3 });
const walk = (durationSec: number): TrackLeg => ({ durationSec, speedMps: 1.3 });
const stand = (durationSec: number): TrackLeg => ({ durationSec, speedMps: 0 });
const drive = (durationSec: number, speedMps = 12): TrackLeg => ({ durationSec, speedMps });

/** `intervalsSec` and the result count seconds from the start. */
function findFinishSec(fixes: LocationFix[], ...intervalsSec: [number, number][]) {
  const finishMs = findForgottenFinishMs(
    fixes,
    intervalsSec.map(([startSec, endSec]) => ({
      startMs: START_MS + startSec * 1000,
      endMs: START_MS + endSec * 1000,
    })),
  );
  return finishMs === null ? null : (finishMs - START_MS) / 1000;
}

function findUnpausedFinishSec(...legs: TrackLeg[]) {
  const fixes = createTrack(legs);
  return findFinishSec(fixes, [0, fixes.length - 1]);
}

describe('findForgottenFinishMs', () => {
  it('finds the stop before five minutes of standing', () => {
    expect(findUnpausedFinishSec(run(600), stand(300))).toBe(600);
  });

  it('offers nothing after less than five minutes', () => {
    expect(findUnpausedFinishSec(run(600), stand(299))).toBeNull();
  });

  it('finds the stop before a drive', () => {
    expect(findUnpausedFinishSec(run(600), drive(300))).toBe(600);
  });

  it('treats slow traffic and the walk from the car as part of the drive', () => {
    const driveHome = [drive(40, 4), drive(90), stand(30), drive(50, 5), stand(30), drive(120)];

    expect(findUnpausedFinishSec(run(600), stand(60), ...driveHome, walk(90))).toBe(600);
  });

  it('keeps the last minute of running after a traffic light', () => {
    expect(findUnpausedFinishSec(run(600), stand(40), run(60), stand(30), drive(300))).toBe(700);
  });

  it('keeps short sprints with rests between them', () => {
    const sprints = Array.from({ length: 6 }, () => [stand(60), run(40)]).flat();

    expect(findUnpausedFinishSec(run(600), ...sprints)).toBeNull();
  });

  it('keeps a cool-down walk', () => {
    expect(findUnpausedFinishSec(run(600), walk(600))).toBeNull();
  });

  it('ignores a long stop or a drive in the middle', () => {
    expect(findUnpausedFinishSec(run(600), stand(400), drive(400), run(300))).toBeNull();
  });

  it('sees through position noise while standing', () => {
    const getNoiseM = createGaussianNoise(3);
    const fixes = createTrack([run(600), stand(1_800)]).map((fix) => ({
      ...fix,
      ...offsetCoordinate(fix, getNoiseM(), getNoiseM()),
    }));

    const finishSec = findFinishSec(fixes, [0, 2_400]);

    expect(finishSec).toBeGreaterThanOrEqual(600);
    expect(finishSec).toBeLessThanOrEqual(630);
  });

  it('counts time indoors, without accurate fixes, as standing', () => {
    const fixes = createTrack([run(900)]).map((fix, index) => ({
      ...fix,
      accuracyM: index > 600 ? 65 : 5,
    }));

    expect(findFinishSec(fixes, [0, 900])).toBe(600);
  });

  it('does not count paused time', () => {
    const fixes = createTrack([run(600), stand(1_000)]);

    expect(findFinishSec(fixes, [0, 660], [1_500, 1_600])).toBeNull();
  });

  it('does not take movement during a pause for running', () => {
    const fixes = createTrack([run(600), stand(300), walk(300)]);

    expect(findFinishSec(fixes, [0, 900])).toBe(600);
  });

  it('offers nothing when the runner never moved', () => {
    expect(findUnpausedFinishSec(stand(900))).toBeNull();
  });
});

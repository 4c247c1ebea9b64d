import { notificationAsync } from 'expo-haptics';

import { launchAndStartRun, launchRecorder, relaunchRecorder } from '../../test/recorder';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

beforeEach(() => jest.mocked(notificationAsync).mockClear());

describe('voice cues', () => {
  it('give distance, time, pace and beers at each kilometre, in the background too', async () => {
    const { controls, runFor } = await launchAndStartRun({ voiceCues: true });
    controls.foreground.setValue(false);
    await runFor(700, 1);
    expect(controls.speech.getUtterances()).toEqual([
      '1 kilometre. Time, 5 minutes 36 seconds. Average pace, 5 minutes 33 seconds per kilometre. Half a beer earned.',
      expect.stringMatching(/^2 kilometres\. Time, 11 minutes \d seconds\. .* 1 beer earned\.$/),
    ]);
  });

  it('follow a runner who uses miles', async () => {
    const { controls, runFor } = await launchAndStartRun({ voiceCues: true, units: 'mi' });
    await runFor(1100);
    expect(controls.speech.getUtterances()).toEqual([
      expect.stringMatching(/^1 mile\. .* per mile\. Half a beer earned\.$/),
      expect.stringMatching(/^2 miles\. .* 1 and a half beers earned\.$/),
    ]);
  });

  it('announce a pause and a resume', async () => {
    const { recorder, controls } = await launchAndStartRun({ voiceCues: true });
    await recorder.pause();
    await recorder.resume();
    expect(controls.speech.getUtterances()).toEqual(['Run paused.', 'Run resumed.']);
  });

  it('announce an auto-pause and its end', async () => {
    const { controls, runFor } = await launchAndStartRun({ voiceCues: true, autoPause: true });
    await controls.location.stand({ durationSec: 30 });
    await runFor(30);
    expect(controls.speech.getUtterances()).toEqual(['Run paused.', 'Run resumed.']);
  });

  it('announce a goal once', async () => {
    const { recorder, controls, runFor } = await launchRecorder({ profile: { voiceCues: true } });
    await recorder.start({ routeId: null, goal: { kind: 'distance', distanceM: 500 } });
    await runFor(300);
    expect(controls.speech.getUtterances()).toEqual(['Goal reached. Well run.']);
  });

  it('do not repeat a kilometre after a kill', async () => {
    const killedApp = await launchAndStartRun({ voiceCues: true });
    await killedApp.runFor(400);
    const { recorder, controls, runFor } = await relaunchRecorder(killedApp);
    await recorder.resume();
    await runFor(30);
    expect(controls.speech.getUtterances()).toEqual(['Run resumed.']);
  });

  it('stay silent when switched off', async () => {
    const { recorder, controls, runFor } = await launchAndStartRun({ voiceCues: false });
    await runFor(400);
    await recorder.pause();
    expect(controls.speech.getUtterances()).toEqual([]);
  });
});

test('each half beer gives one haptic', async () => {
  const { runFor } = await launchAndStartRun();
  await runFor(900);
  expect(notificationAsync).toHaveBeenCalledTimes(3);
});

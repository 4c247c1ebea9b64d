import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';

import { createPhoneSpeech } from './speech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));

function finishUtterance(index: number): void {
  jest.mocked(speak).mock.calls[index]?.[1]?.onDone?.();
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(setIsAudioActiveAsync).mockResolvedValue();
});

afterEach(() => jest.restoreAllMocks());

test('on iOS, speaks in a background session that ducks music', async () => {
  await createPhoneSpeech().speak('One kilometre');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  expect(speak).toHaveBeenCalledWith(
    'One kilometre',
    expect.objectContaining({ language: 'en-GB' }),
  );
});

test('on iOS, restores the music only after the last queued utterance', async () => {
  const speech = createPhoneSpeech();
  await speech.speak('One kilometre');
  await speech.speak('Paused');

  finishUtterance(0);
  expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);

  finishUtterance(1);
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});

test('on iOS, stays silent when a phone call holds the audio session', async () => {
  jest.mocked(setIsAudioActiveAsync).mockRejectedValue(new Error('insufficient priority'));

  await expect(createPhoneSpeech().speak('Paused')).rejects.toThrow('insufficient priority');
  expect(speak).not.toHaveBeenCalled();
});

test('on Android, speaks without changing the audio mode', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createPhoneSpeech().speak('Paused');

  expect(speak).toHaveBeenCalledWith('Paused', { language: 'en' });
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';

import { logFailure } from '../../logFailure';
import type { SpeechService } from '../speech';

/** Text-to-speech takes no audio focus, so it mixes with music and needs no set-up. */
function createAndroidSpeech(): SpeechService {
  // expo-speech passes the tag to Locale(language), which accepts no region.
  return { speak: async (text) => speak(text, { language: 'en' }) };
}

/** The default audio session is silent while the screen is locked, and would stop the music. */
function createIosSpeech(): SpeechService {
  let queuedCount = 0;

  function handleUtteranceEnd(): void {
    queuedCount -= 1;
    if (queuedCount > 0) return;
    // Other audio stays ducked until the session is deactivated.
    setIsAudioActiveAsync(false).catch(logFailure('Deactivating the audio session'));
  }

  return {
    async speak(text) {
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      });
      await setIsAudioActiveAsync(true);
      queuedCount += 1;
      speak(text, { language: 'en-GB', onDone: handleUtteranceEnd, onStopped: handleUtteranceEnd });
    },
  };
}

export function createPhoneSpeech(): SpeechService {
  return Platform.OS === 'ios' ? createIosSpeech() : createAndroidSpeech();
}

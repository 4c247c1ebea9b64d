/** Records what the app says. */
import type { SpeechService } from '../../services/device/speech';

interface SpeechStandIn extends SpeechService {
  getUtterances(): string[];
}

export function createSpeechStandIn(): SpeechStandIn {
  const utterances: string[] = [];
  return {
    async speak(text) {
      utterances.push(text);
    },
    getUtterances: () => [...utterances],
  };
}

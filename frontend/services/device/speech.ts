export interface SpeechService {
  /** Speaks over other audio, also with the screen locked. Utterances queue. */
  speak(text: string): Promise<void>;
}

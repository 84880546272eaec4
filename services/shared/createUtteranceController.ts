import * as Speech from 'expo-speech';

import type { SpeechOptions, SpeechService } from '../sound';
import { createFailureLogger } from './createFailureLogger';

/** Resolves to undefined when there is no voice to speak with. */
type EngineOptionsResolver = (options: SpeechOptions) => Promise<Speech.SpeechOptions | undefined>;

/** Speaks one utterance at a time through expo-speech, which would otherwise queue them. */
export function createUtteranceController(
  resolveEngineOptions: EngineOptionsResolver,
): Pick<SpeechService, 'speakText' | 'stopSpeech'> {
  let endCurrentUtterance: (() => void) | undefined;

  function stopSpeech(): void {
    if (!endCurrentUtterance) return;
    endCurrentUtterance();
    endCurrentUtterance = undefined;
    Speech.stop().catch(createFailureLogger('Speech.stop'));
  }

  async function startUtterance(
    text: string,
    options: SpeechOptions,
    onEnd: () => void,
  ): Promise<void> {
    const engineOptions = await resolveEngineOptions(options).catch(
      createFailureLogger('resolveEngineOptions'),
    );
    const isStopped = endCurrentUtterance !== onEnd;
    if (isStopped || !engineOptions) return onEnd();
    Speech.speak(text, { ...engineOptions, onDone: onEnd, onStopped: onEnd, onError: onEnd });
  }

  return {
    stopSpeech,
    async speakText(text, options) {
      stopSpeech();
      if (text.trim() === '') return;
      await new Promise<void>((resolve) => {
        endCurrentUtterance = resolve;
        void startUtterance(text, options, resolve);
      });
    },
  };
}

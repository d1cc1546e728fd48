import type { Speech } from '../../types/services';
import { selectVoice } from '../alerts/selectVoice';
import { IS_IOS_BROWSER } from './browserTraits';
import { listenToEvents } from './domEvents';

/** Null when there is none. The other voices send the text to a server. */
function findLocalVoice(): SpeechSynthesisVoice | null {
  const voices = speechSynthesis
    .getVoices()
    .filter(voice => voice.localService);
  const defaultFirst = [...voices.filter(voice => voice.default), ...voices];
  return selectVoice(defaultFirst, voice => voice.lang, navigator.language);
}

function speakText(text: string): void {
  const voice = findLocalVoice();
  if (voice) {
    speechSynthesis.cancel();
    speechSynthesis.speak(
      Object.assign(new SpeechSynthesisUtterance(text), {
        voice,
        lang: voice.lang,
      }),
    );
  }
}

export function createBrowserSpeech(): Speech | undefined {
  if (!('speechSynthesis' in window)) {
    return undefined;
  }
  return {
    prepareVoice() {
      // The first call starts loading the voices, and Safari speaks only once it has been asked to during a tap.
      findLocalVoice();
      return IS_IOS_BROWSER
        ? listenToEvents(
            document,
            ['click'],
            () => speechSynthesis.speaking || speakText(''),
          )
        : () => {};
    },
    speakText,
    stopSpeaking: () => speechSynthesis.cancel(),
  };
}

import SpeechEngine from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import type { Speech } from '../../types/services';
import { selectVoice } from '../alerts/selectVoice';

/** On iOS, the library's `ducking` and `silentMode` options would change the audio session that the cues share. */
export function createPhoneSpeech(): Speech {
  let androidVoiceId: Promise<string | undefined> | null = null;

  /** Android's default voice may use the network. The library is patched to list only those that don't. */
  function findAndroidVoiceId(): Promise<string | undefined> {
    const { locale } = Intl.DateTimeFormat().resolvedOptions();
    androidVoiceId ??= SpeechEngine.getAvailableVoices().then(
      voices =>
        selectVoice(voices, voice => voice.language, locale)?.identifier,
      () => undefined,
    );
    return androidVoiceId;
  }

  async function speakText(text: string): Promise<void> {
    await SpeechEngine.stop();
    if (Platform.OS === 'ios') {
      await SpeechEngine.speak(text);
      return;
    }
    const voice = await findAndroidVoiceId();
    if (voice) {
      await SpeechEngine.speak(text, { voice });
    }
  }

  // A phone without a speech engine stays silent, and its beeps go on.
  return {
    prepareVoice() {
      if (Platform.OS === 'android') {
        void findAndroidVoiceId();
      }
      return () => {};
    },
    speakText: text => speakText(text).catch(() => {}),
    stopSpeaking: () => SpeechEngine.stop().catch(() => {}),
  };
}

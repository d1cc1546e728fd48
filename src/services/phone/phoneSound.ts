import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import { getSoundFileName } from '../../constants/sounds';
import type { SoundPlayer } from '../../types/services';
import type { Scheduler } from '../../types/time';

/**
 * The library cannot schedule, so each cue's player is loaded ahead and started by a timer.
 * A player is used once, because iOS replays a kept one after an interruption such as a call.
 */
export function createPhoneSound(scheduler: Scheduler): SoundPlayer {
  // On iOS, AppDelegate.swift sets the mixing category and this call would undo it.
  if (Platform.OS === 'android') {
    Sound.setCategory('Playback', true);
  }

  return {
    scheduleCue(kind, delayMs) {
      const loadedSound = new Promise<Sound>(resolve => {
        const sound: Sound = new Sound(
          getSoundFileName(kind),
          Sound.MAIN_BUNDLE,
          () => resolve(sound),
        );
      });
      let isPending = true;
      const cancelTimer = scheduler.setTimer(() => {
        isPending = false;
        void loadedSound.then(sound => sound.play(() => sound.release()));
      }, delayMs);

      return () => {
        if (isPending) {
          cancelTimer();
          void loadedSound.then(sound => sound.release());
        }
        return isPending;
      };
    },
  };
}

import HapticFeedback, { type HapticEvent } from 'react-native-haptic-feedback';
import { VIBRATION_PATTERNS } from '../../constants/vibrationPatterns';
import type { Haptics } from '../../types/services';

function convertToHapticEvents(pattern: number[]): HapticEvent[] {
  const events: HapticEvent[] = [];
  let time = 0;
  pattern.forEach((duration, index) => {
    if (index % 2 === 0) {
      events.push({
        type: 'continuous',
        time,
        duration,
        intensity: 1,
        sharpness: 0.5,
      });
    }
    time += duration;
  });
  return events;
}

export const phoneHaptics: Haptics = {
  playPattern(kind) {
    // The app has its own vibration setting, and a cue must be felt in silent mode too.
    HapticFeedback.triggerPattern(
      convertToHapticEvents(VIBRATION_PATTERNS[kind]),
      {
        enableVibrateFallback: true,
        ignoreAndroidSystemSettings: true,
      },
    );
  },
};

import { MIN_TOUCH_SIZE } from '../constants/theme';
import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    userSelect: 'none',
  },
  pressed: { opacity: 0.72 },
  disabled: { opacity: 0.42 },
  // A browser's disabled button would swallow the release of the press that disabled it.
  untouchable: { pointerEvents: 'none' },
}));

import { FONTS, MIN_TOUCH_SIZE, RADII } from '../constants/theme';
import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: palette.strongLine,
    backgroundColor: palette.page,
    color: palette.foreground,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  invalid: {
    borderColor: palette.dangerForeground,
    backgroundColor: palette.dangerTint,
  },
}));

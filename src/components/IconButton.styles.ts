import { RADII } from '../constants/theme';
import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  outline: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.line,
  },
  tinted: { backgroundColor: palette.accentTint },
}));

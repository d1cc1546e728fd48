import { RADII } from '../constants/theme';
import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.line,
    boxShadow: palette.shadow,
  },
}));

import { RADII } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  list: { gap: 8 },
  row: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.input,
    borderLeftWidth: 4,
    backgroundColor: palette.page,
  },
}));

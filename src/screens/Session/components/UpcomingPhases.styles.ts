import { RADII } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  list: { gap: 8 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADII.input,
    borderLeftWidth: 4,
    backgroundColor: palette.page,
  },
  order: { minWidth: 32 },
  name: { flex: 1 },
}));

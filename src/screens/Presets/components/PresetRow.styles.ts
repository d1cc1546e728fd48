import { PAGE_MARGIN } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  row: {
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 6,
    backgroundColor: palette.page,
  },
  swipeActions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: PAGE_MARGIN,
  },
}));

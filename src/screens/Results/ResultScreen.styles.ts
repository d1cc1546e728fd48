import { PAGE_MARGIN } from '../../constants/theme';
import { defineStyles } from '../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  actions: { flexDirection: 'row' },
  content: {
    flex: 1,
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: 14,
  },
}));

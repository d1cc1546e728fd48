import { PAGE_MARGIN } from '../constants/theme';
import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 28,
  },
  text: { gap: 4, maxWidth: 340 },
  centered: { textAlign: 'center' },
}));

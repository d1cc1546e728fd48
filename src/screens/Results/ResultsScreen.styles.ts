import { PAGE_MARGIN } from '../../constants/theme';
import { defineStyles } from '../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  row: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 6 },
}));

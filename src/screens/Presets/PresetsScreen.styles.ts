import { PAGE_MARGIN } from '../../constants/theme';
import { defineStyles } from '../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  list: { paddingBottom: PAGE_MARGIN },
}));

import { RADII } from '../../../../constants/theme';
import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  panel: { flex: 1, overflow: 'hidden', borderRadius: RADII.panel },
  emptyContent: { flexGrow: 1 },
}));

import { RADII } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  card: { gap: 12, padding: 14, borderRadius: RADII.panel, boxShadow: 'none' },
  expandedCard: { flexGrow: 1, gap: 20, padding: 20 },
}));

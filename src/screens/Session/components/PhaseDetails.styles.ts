import { RADII } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  card: { gap: 10, padding: 12, borderRadius: RADII.panel, boxShadow: 'none' },
  tallCard: { flexGrow: 1, gap: 20, padding: 20 },
}));

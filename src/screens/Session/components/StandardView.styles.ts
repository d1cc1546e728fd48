import { CENTERED_COLUMN, RADII } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  fill: { flex: 1 },
  page: {
    ...CENTERED_COLUMN,
    maxWidth: 960,
    flex: 1,
    gap: 10,
    paddingTop: 10,
    paddingBottom: 14,
  },
  widePage: { maxWidth: 1400 },
  columns: { flex: 1, flexDirection: 'row', gap: 16 },
  column: { flex: 1, gap: 12 },
  sideColumn: { maxWidth: 460 },
  scroller: { borderRadius: RADII.card },
  scrollContent: { flexGrow: 1, gap: 12 },
}));

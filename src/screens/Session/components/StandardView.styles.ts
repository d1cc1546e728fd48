import { CENTERED_COLUMN, RADII } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  fill: { flex: 1 },
  scrollingPage: { height: 520 },
  page: {
    ...CENTERED_COLUMN,
    maxWidth: 960,
    flex: 1,
    paddingTop: 4,
    paddingBottom: 8,
  },
  roomyPage: { paddingTop: 10, paddingBottom: 14 },
  widePage: { maxWidth: 1400 },
  roomy: { gap: 10 },
  tight: { gap: 4 },
  columns: { flex: 1, flexDirection: 'row', gap: 16 },
  sideColumn: { maxWidth: 460 },
  // Several notices at once must not push the Lap pad off the screen.
  clipped: { flex: 1, overflow: 'hidden', borderRadius: RADII.card },
  scroller: { borderRadius: RADII.card },
  scrollContent: { flexGrow: 1 },
}));

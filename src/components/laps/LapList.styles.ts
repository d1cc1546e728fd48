import { RADII } from '../../constants/theme';
import { defineStyles } from '../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  panel: { flex: 1, overflow: 'hidden', borderRadius: RADII.panel },
  emptyContent: { flexGrow: 1 },
  columnNames: {
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  roomyColumnNames: { paddingTop: 10, paddingBottom: 6 },
  runningLap: { paddingVertical: 8, backgroundColor: palette.accentTint },
}));

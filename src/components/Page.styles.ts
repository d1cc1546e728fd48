import { CENTERED_COLUMN } from '../constants/theme';
import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  fill: { flex: 1 },
  column: CENTERED_COLUMN,
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 72,
    paddingTop: 16,
    paddingBottom: 10,
  },
  content: { gap: 22, paddingTop: 6, paddingBottom: 28 },
  list: { flex: 1, paddingHorizontal: 0 },
  footer: {
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
}));

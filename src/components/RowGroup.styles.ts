import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  group: { gap: 10 },
  row: { paddingHorizontal: 16, paddingVertical: 10 },
  dividedRow: { borderTopWidth: 1, borderTopColor: palette.line },
}));

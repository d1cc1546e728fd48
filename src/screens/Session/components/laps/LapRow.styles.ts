import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  row: {
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  notes: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  note: { flex: 1 },
}));

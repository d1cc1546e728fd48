import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 4,
    paddingRight: 2,
    paddingVertical: 10,
  },
  figures: { flex: 1 },
  columnNames: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  runningLap: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    backgroundColor: palette.accentTint,
  },
}));

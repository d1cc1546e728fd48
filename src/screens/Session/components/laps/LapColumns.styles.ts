import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  numberCell: { flex: 0.4 },
  timeCell: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
  timeText: { textAlign: 'right' },
}));

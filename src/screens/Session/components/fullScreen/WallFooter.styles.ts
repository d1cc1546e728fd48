import { RADII } from '../../../../constants/theme';
import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  centered: { textAlign: 'center' },
  value: { justifyContent: 'center' },
  timeline: {
    padding: 3,
    borderRadius: RADII.input,
    backgroundColor: palette.card,
  },
}));

import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  controls: { gap: 6 },
  note: { textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  mainButton: {
    flexGrow: 2,
    minHeight: 64,
    minWidth: 112,
    paddingHorizontal: 10,
  },
}));

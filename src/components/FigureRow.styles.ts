import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  row: { flexDirection: 'row', gap: 4 },
  figure: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
  value: { lineHeight: 18, textAlign: 'center' },
}));

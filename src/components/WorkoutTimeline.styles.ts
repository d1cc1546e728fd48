import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  container: { gap: 8 },
  bar: { height: 22, borderRadius: 6, overflow: 'hidden' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 9, height: 9, borderRadius: 3 },
}));

import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titles: { flex: 1, paddingLeft: 4 },
}));

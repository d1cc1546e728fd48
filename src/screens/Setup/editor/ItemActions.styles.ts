import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  row: { flexDirection: 'row', gap: 6 },
  delete: { marginLeft: 'auto' },
}));

import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  pills: { flexGrow: 1, flexShrink: 1 },
}));

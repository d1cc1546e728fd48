import { defineStyles } from '../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1 },
}));

import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  field: { gap: 6, paddingVertical: 4 },
}));

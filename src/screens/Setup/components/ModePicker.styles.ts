import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  picker: { gap: 10 },
}));

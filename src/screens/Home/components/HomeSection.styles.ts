import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  section: { gap: 12 },
}));

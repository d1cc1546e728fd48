import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  heading: { flexShrink: 1 },
}));

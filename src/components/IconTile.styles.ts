import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
}));

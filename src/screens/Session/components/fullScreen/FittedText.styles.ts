import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  box: { justifyContent: 'center' },
}));

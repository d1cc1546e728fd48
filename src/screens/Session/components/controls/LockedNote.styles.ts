import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  note: { textAlign: 'center' },
}));

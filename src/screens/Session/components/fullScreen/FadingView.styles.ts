import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  untouchable: { pointerEvents: 'none' },
}));

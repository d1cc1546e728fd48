import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  invitation: { alignItems: 'center', gap: 2 },
}));

import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  invitation: { alignItems: 'center', gap: 2 },
}));

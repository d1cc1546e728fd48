import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingVertical: 4 },
  chip: { flexGrow: 1 },
}));

import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  picker: { gap: 10 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { flexGrow: 1, paddingHorizontal: 10 },
}));

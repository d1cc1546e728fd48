import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  quietGroup: { flexShrink: 1, gap: 2 },
  choice: { flexGrow: 1, paddingHorizontal: 10 },
}));

import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  header: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titles: { flex: 1, paddingLeft: 2 },
  statusRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
}));

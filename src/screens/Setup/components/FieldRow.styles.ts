import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 82 },
  boxes: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
}));

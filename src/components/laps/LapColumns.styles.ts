import { defineStyles } from '../../hooks/usePalette';
import { LAP_COLUMN_GAP, LAP_ROW_PADDING } from './lapLayout';

export const useStyles = defineStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: LAP_COLUMN_GAP,
    paddingHorizontal: LAP_ROW_PADDING,
  },
  time: { flexGrow: 0.15, textAlign: 'right' },
  growingTime: { flexGrow: 1, textAlign: 'right' },
  name: { flexGrow: 1, paddingLeft: 4, textAlign: 'left' },
  digits: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
}));

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { defineStyles } from '../../hooks/usePalette';
import { LAP_ROW_PADDING } from './lapLayout';

export const useStyles = defineStyles(palette => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  notes: { flexDirection: 'row', gap: 8, paddingHorizontal: LAP_ROW_PADDING },
  name: { flexShrink: 1 },
  note: { flexGrow: 1, flexShrink: 1, textAlign: 'left' },
}));

import { TOAST_HEIGHT } from '../../../../components/toasts/ToastSlot';
import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  controls: { gap: 6 },
  messageLine: { minHeight: TOAST_HEIGHT, gap: 6, alignItems: 'center' },
  row: { flexDirection: 'row', gap: 6 },
  sideButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
  mainButton: { flexGrow: 3, flexBasis: 100, paddingHorizontal: 6 },
}));

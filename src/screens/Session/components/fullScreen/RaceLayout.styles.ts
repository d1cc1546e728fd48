import { StyleSheet } from 'react-native';
import { TOAST_HEIGHT } from '../../../../components/toasts/ToastSlot';
import { RADII } from '../../../../constants/theme';
import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  fill: { flex: 1 },
  screen: { flex: 1, gap: 6, padding: 8 },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
  // Shows through while the button on top of it is pressed or disabled.
  pad: {
    flex: 1,
    marginTop: 10,
    borderRadius: RADII.panel,
    backgroundColor: palette.deepAccent,
  },
  padButton: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: RADII.panel,
    backgroundColor: palette.accent,
  },
  padContent: { flex: 1, pointerEvents: 'none' },
  centered: { textAlign: 'center' },
  messageLine: { minHeight: TOAST_HEIGHT },
  toolbar: { flexDirection: 'row', gap: 6 },
  padHeader: { flexDirection: 'row' },
}));

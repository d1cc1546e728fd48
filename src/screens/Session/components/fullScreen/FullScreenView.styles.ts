import { StyleSheet } from 'react-native';
import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  fill: { flex: 1 },
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  stackedHeader: { flexDirection: 'column-reverse' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: 8,
  },
  timeArea: { flex: 1, pointerEvents: 'none' },
  timeLayer: { ...StyleSheet.absoluteFillObject, justifyContent: 'center' },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 12,
    paddingBottom: 4,
  },
  inlineControls: { width: '36%', minWidth: 300, maxWidth: 520 },
  controls: { padding: 4, borderRadius: 36, backgroundColor: palette.page },
  corner: { alignItems: 'flex-end' },
}));

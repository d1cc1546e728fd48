import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  position: { flexDirection: 'row', justifyContent: 'center' },
  toolbar: { flexDirection: 'row', gap: 6 },
  notices: { gap: 6 },
  centered: { textAlign: 'center' },
  controls: {
    gap: 6,
    marginTop: 8,
    padding: 4,
    borderRadius: 28,
    backgroundColor: palette.page,
  },
  cornerControls: { width: '26%', minWidth: 290, marginTop: 0 },
}));

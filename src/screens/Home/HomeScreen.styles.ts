import { CENTERED_COLUMN, RADII } from '../../constants/theme';
import { defineStyles } from '../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  screen: { flex: 1 },
  statusBarBackdrop: { backgroundColor: palette.accent },
  header: {
    paddingTop: 32,
    paddingBottom: 76,
    backgroundColor: palette.accent,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
  column: { ...CENTERED_COLUMN, gap: 4 },
  content: { marginTop: -52, gap: 24, paddingBottom: 28 },
  actions: { flexDirection: 'row', borderRadius: RADII.panel },
  divider: { width: 1, marginVertical: 20, backgroundColor: palette.line },
}));

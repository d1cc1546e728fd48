import { CENTERED_COLUMN, FONTS, RADII } from '../constants/theme';
import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  column: { ...CENTERED_COLUMN, paddingTop: 6, paddingBottom: 10 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 8,
    borderRadius: RADII.card,
    boxShadow: palette.shadow,
  },
  text: { flex: 1 },
  time: { fontFamily: FONTS.semiBold, fontVariant: ['tabular-nums'] },
}));

import { FONTS, RADII } from '../../constants/theme';
import { defineStyles } from '../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  card: { gap: 16, padding: 20, paddingTop: 16, borderRadius: RADII.panel },
  input: { minHeight: 64 },
  codeText: {
    fontFamily: FONTS.semiBold,
    fontSize: 26,
    letterSpacing: 4,
    textAlign: 'center',
  },
}));

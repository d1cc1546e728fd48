import { FONTS } from '../constants/theme';
import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  title: {
    fontFamily: FONTS.extraBold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  heading: {
    fontFamily: FONTS.extraBold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  strong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
}));

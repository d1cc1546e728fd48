import { FONTS } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  invitation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 270 },
  code: {
    fontFamily: FONTS.extraBold,
    fontSize: 38,
    lineHeight: 48,
    letterSpacing: 4,
    textAlign: 'center',
  },
  link: { textAlign: 'center' },
}));

import { FONTS } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  text: {
    width: '100%',
    padding: 0,
    fontFamily: FONTS.semiBold,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    pointerEvents: 'none',
  },
}));

import { FONTS } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  box: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  input: {
    paddingHorizontal: 4,
    textAlign: 'center',
    fontFamily: FONTS.semiBold,
  },
  unit: { minWidth: 8 },
}));

import { RADII } from '../../constants/theme';
import { defineStyles } from '../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  toast: {
    alignSelf: 'center',
    maxWidth: '94%',
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: palette.foreground,
    pointerEvents: 'none',
  },
  text: { color: palette.page, textAlign: 'center' },
}));

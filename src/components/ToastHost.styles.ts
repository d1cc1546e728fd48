import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  toast: {
    maxWidth: 500,
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: 22,
    backgroundColor: palette.foreground,
    boxShadow: palette.shadow,
    pointerEvents: 'none',
  },
  text: { color: palette.page, textAlign: 'center' },
}));

import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '-100%',
    width: '100%',
  },
  elapsedPart: { flex: 1, opacity: 0.65, backgroundColor: palette.card },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -3,
    width: 3,
    backgroundColor: palette.foreground,
  },
}));

import { QR_COLORS, RADII } from '../constants/theme';
import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  frame: { backgroundColor: QR_COLORS.fill, borderRadius: RADII.input },
}));

import { RADII } from '../../../../constants/theme';
import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  controls: { gap: 6 },
  pad: { marginTop: 14, borderRadius: RADII.panel },
}));

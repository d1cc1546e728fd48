import { RADII } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingVertical: 4 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.pill,
    backgroundColor: palette.accentTint,
  },
}));

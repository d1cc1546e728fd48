import { RADII } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 6,
    paddingVertical: 20,
    borderRadius: RADII.panel,
  },
  centered: { textAlign: 'center' },
}));

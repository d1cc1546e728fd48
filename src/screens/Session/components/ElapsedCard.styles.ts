import { RADII } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 16,
    paddingBottom: 10,
    borderRadius: RADII.panel,
  },
  expandedCard: { flex: 1 },
}));

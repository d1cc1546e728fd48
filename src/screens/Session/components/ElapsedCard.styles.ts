import { RADII } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 3,
    borderRadius: RADII.panel,
  },
  roomyCard: { paddingTop: 16, paddingBottom: 10 },
  captions: { flexDirection: 'row', gap: 12 },
  expandedCard: { flex: 1 },
}));

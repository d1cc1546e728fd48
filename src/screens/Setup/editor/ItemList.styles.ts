import { RADII } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  fill: { flex: 1 },
  list: { gap: 6 },
  addButtons: { flexDirection: 'row', gap: 6 },
  block: {
    paddingHorizontal: 6,
    borderRadius: RADII.card,
    backgroundColor: palette.accentTint,
  },
  innerBlock: { borderRadius: RADII.input, backgroundColor: palette.page },
  blockSummary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 6,
  },
  blockFields: { gap: 6, paddingHorizontal: 6, paddingBottom: 10 },
}));

import { RADII } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  step: {
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: palette.line,
    borderRadius: RADII.input,
    backgroundColor: palette.card,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  names: { flex: 1 },
  fields: {
    gap: 10,
    padding: 10,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
}));

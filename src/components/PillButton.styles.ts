import { RADII } from '../constants/theme';
import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingHorizontal: 15,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  small: { gap: 4, paddingHorizontal: 12, paddingVertical: 3 },
  medium: {},
  large: { minHeight: 56 },
  plain: {},
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: palette.accent },
  tinted: { backgroundColor: palette.accentTint },
  outline: { backgroundColor: palette.card, borderColor: palette.line },
  danger: { backgroundColor: palette.danger },
}));

import { BADGE_COLORS, RADII } from '../../../../constants/theme';
import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
  },
  badge: { borderRadius: RADII.pill, backgroundColor: BADGE_COLORS.fill },
}));

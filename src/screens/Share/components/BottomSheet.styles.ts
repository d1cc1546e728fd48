import { PAGE_MARGIN, RADII } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: palette.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    backgroundColor: palette.card,
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
  },
  dragHandle: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.strongLine,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 14,
  },
  content: { gap: 14, paddingHorizontal: PAGE_MARGIN },
}));

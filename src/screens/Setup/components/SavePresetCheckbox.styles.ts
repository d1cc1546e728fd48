import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: palette.strongLine,
  },
  checkedBox: { backgroundColor: palette.ring, borderColor: palette.ring },
}));

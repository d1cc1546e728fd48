import { defineStyles } from '../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 3,
    paddingTop: 3,
  },
  filterName: { flex: 1, marginHorizontal: 4, textAlign: 'right' },
}));

import { defineStyles } from '../../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  button: { width: '31.5%', maxWidth: 220, paddingHorizontal: 4 },
  tallButton: { minHeight: 56 },
  undoSlot: { width: '35%', alignItems: 'center', alignSelf: 'center' },
}));

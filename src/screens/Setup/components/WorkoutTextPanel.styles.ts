import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  panel: { gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1 },
  text: { height: 168, textAlignVertical: 'top' },
}));

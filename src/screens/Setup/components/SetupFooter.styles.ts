import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  footer: { gap: 8 },
  buttons: { flexDirection: 'row', gap: 8 },
  submit: { flex: 1 },
}));

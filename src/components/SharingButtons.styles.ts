import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minHeight: 48 },
  outcome: { width: '100%', textAlign: 'center' },
}));

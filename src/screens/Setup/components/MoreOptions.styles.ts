import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  section: { gap: 12, marginTop: -10 },
  exercises: { minHeight: 120, textAlignVertical: 'top' },
}));

import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  // A fixed minimum keeps the fields below from moving while the user types.
  timeline: { minHeight: 54, justifyContent: 'center', paddingTop: 6 },
}));

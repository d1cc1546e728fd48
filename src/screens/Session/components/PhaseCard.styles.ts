import { StyleSheet } from 'react-native';
import { RADII } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  card: { flexGrow: 1, borderRadius: RADII.panel },
  ringArea: { flexGrow: 1, minHeight: 164 },
  layer: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
  },
  exercise: { marginHorizontal: 16, marginBottom: 12, textAlign: 'center' },
}));

import { StyleSheet } from 'react-native';
import { RADII } from '../../../constants/theme';
import { defineStyles } from '../../../hooks/usePalette';

export const useStyles = defineStyles(() => ({
  card: { flexGrow: 1, borderRadius: RADII.panel },
  ringArea: { flexGrow: 1, minHeight: 190 },
  layer: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
  },
  detail: {
    minHeight: 42,
    paddingHorizontal: 16,
    paddingBottom: 14,
    fontSize: 22,
    lineHeight: 28,
    textAlign: 'center',
  },
}));

import { RADII } from '../constants/theme';
import { defineStyles } from '../hooks/usePalette';

export const useStyles = defineStyles(palette => ({
  tabBar: {
    paddingTop: 6,
    borderTopWidth: 0,
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
    boxShadow: palette.raisedShadow,
  },
  tabLabel: { fontSize: 12, lineHeight: 16 },
  sidebar: { minWidth: 220, width: 220 },
  sidebarLabel: { fontSize: 15 },
}));

/** Each value is the font's file name, its PostScript name and its CSS family. */
export const FONT_NAMES = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
} as const;

/** PostScript names, which are also the file names. Never combine them with `fontWeight`: Android would drop the font. */
export const fonts = {
  regular: 'Nunito-Regular',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;

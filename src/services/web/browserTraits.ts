/** Only browsers on an iPhone or iPad have both. */
export const IS_IOS_BROWSER =
  'standalone' in navigator && navigator.maxTouchPoints > 0;

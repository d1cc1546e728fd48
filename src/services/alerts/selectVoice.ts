/** The first voice for `locale`, else for its language, else for English, else any. */
export function selectVoice<Voice>(
  voices: readonly Voice[],
  getLanguageTag: (voice: Voice) => string,
  locale: string,
): Voice | null {
  const prefixes = [locale, locale.replace(/-.*/, ''), 'en', ''];
  return (
    prefixes.flatMap(prefix =>
      voices.filter(voice => getLanguageTag(voice).startsWith(prefix)),
    )[0] ?? null
  );
}

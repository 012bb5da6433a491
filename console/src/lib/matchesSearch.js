const normalizeText = (text) =>
  text
    .normalize('NFD')
    .replace(/\p{Diacritic}/gu, '')
    .toLowerCase();

/** True when every word of `search` occurs in one of `texts`, ignoring case and accents. */
export function matchesSearch(search, ...texts) {
  if (!search) return true;
  const searchedText = normalizeText(texts.join(' '));
  return normalizeText(search)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}

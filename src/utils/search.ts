function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True when `text` contains every word of `search`, ignoring case and accents. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(search)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

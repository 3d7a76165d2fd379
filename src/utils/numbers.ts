/** Parses typed text with a decimal point or comma. Returns NaN for anything else. */
export function parseDecimal(text: string): number {
  const trimmedText = text.trim();
  return /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText)
    ? Number(trimmedText.replace(',', '.'))
    : NaN;
}

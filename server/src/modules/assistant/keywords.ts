const MIN_KEYWORD_LENGTH = 3;
const MAX_KEYWORD_COUNT = 8;

/** English and Spanish words that occur in questions and say nothing about a record. */
const STOP_WORDS = new Set(
  `about after all and any anything are been before but can could did does for from give had has
  have how into its list many more much must need next not now our out please right should show some
  tell than that the their them then there these they this today was week were what when where which
  who why will with would you your
  algo antes como con cual cuales cuando cuanto cuantos debo del desde dime donde esta estan este
  esto hay hoy las los mas mis muestra para por puedo que quien sin sobre son sus tengo tiene una`.split(
    /\s+/,
  ),
);

/** The words of `text` in lower case, without accents or punctuation. */
function splitWords(text: string): string[] {
  const normalizedText = text.normalize('NFD').replaceAll(/\p{M}/gu, '').toLowerCase();
  return normalizedText.match(/[\p{L}\p{N}]+(?:-[\p{L}\p{N}]+)*/gu) ?? [];
}

/** The first distinct words of `text` that are worth searching records for. */
export function extractKeywords(text: string): string[] {
  const keywords = splitWords(text).filter(
    (word) => word.length >= MIN_KEYWORD_LENGTH && !STOP_WORDS.has(word),
  );
  return [...new Set(keywords)].slice(0, MAX_KEYWORD_COUNT);
}

/** How many of `terms` start a word of `text`, so that "weld" matches "welding". */
export function countMatchingTerms(text: string, terms: string[]): number {
  const normalizedText = ` ${splitWords(text).join(' ')}`;
  return terms.filter((term) => normalizedText.includes(` ${term}`)).length;
}

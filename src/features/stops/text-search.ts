const ABBREVIATIONS: Record<string, string> = { saint: 'st', street: 'st', road: 'rd', avenue: 'ave' };

/** Lower case, without accents, apostrophes or punctuation. */
function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
}

function abbreviateWord(word: string): string {
  return Object.hasOwn(ABBREVIATIONS, word) ? (ABBREVIATIONS[word] ?? word) : word;
}

/**
 * Indexes `items` for search on the phone. Each word of a query must start a word of the item's title or detail.
 * An exact title comes first, then titles that start with the query, then other titles, then details.
 */
export function createTextSearch<Item>(
  items: readonly Item[],
  describeItem: (item: Item) => { title: string; detail: string },
) {
  const entries = items.map((item) => {
    const { title, detail } = describeItem(item);
    const titleWords = splitWords(title);
    return { item, title: titleWords.join(' '), titleWords, allWords: [...titleWords, ...splitWords(detail)] };
  });

  return (query: string): Item[] => {
    const queryWords = splitWords(query);
    const normalizedQuery = queryWords.join(' ');
    const matchesWords = (words: string[]) =>
      queryWords.every((queryWord) =>
        words.some((word) => word.startsWith(queryWord) || abbreviateWord(word) === abbreviateWord(queryWord)),
      );
    const computeRank = ({ title, titleWords }: (typeof entries)[number]) =>
      [title === normalizedQuery, title.startsWith(normalizedQuery), matchesWords(titleWords), true].indexOf(true);

    if (queryWords.length === 0) return [];
    return entries
      .filter((entry) => matchesWords(entry.allWords))
      .map((entry, index) => ({ item: entry.item, rank: computeRank(entry), index }))
      .sort((a, b) => a.rank - b.rank || a.index - b.index)
      .map(({ item }) => item);
  };
}

interface IndexedName {
  words: string[];
  joinedWords: string;
}

/** Ignores case, accents, apostrophes, hyphens and American spellings. */
function indexName(name: string): IndexedName {
  const words = name
    .normalize("NFD")
    .replace(/[\u0300-\u036f'‘’]/g, "")
    .toLowerCase()
    .replaceAll("gray", "grey")
    .replaceAll("harbor", "harbour")
    .split(/[\s\-–.,()/]+/)
    .filter(Boolean);
  return { words, joinedWords: words.join("") };
}

/** Returns the form in which two spellings of a name are equal. */
export function normalizeName(name: string): string {
  return indexName(name).joinedWords;
}

/** Returns 0 for an equal name, 1 for matching word beginnings, 2 for a substring and Infinity for no match. */
function rankName(name: IndexedName, query: IndexedName): number {
  if (name.joinedWords === query.joinedWords) return 0;
  if (!query.words.every((queryWord) => name.joinedWords.includes(queryWord))) return Infinity;
  if (query.words.every((queryWord) => name.words.some((word) => word.startsWith(queryWord)))) return 1;
  return name.joinedWords.includes(query.joinedWords) ? 2 : Infinity;
}

/** Returns a search over the names of `items`: the best matches first, ties in the order of `items`. */
export function createNameSearch<Item>(
  items: readonly Item[],
  getNames: (item: Item) => [primary: string, ...others: string[]],
) {
  let entries: ReturnType<typeof indexItem>[] | undefined;

  function indexItem(item: Item) {
    const names = getNames(item).map(indexName);
    return { item, names, joinedNames: names.map(({ joinedWords }) => joinedWords).join(" ") };
  }

  return function searchNames(queryText: string): readonly Item[] {
    const query = indexName(queryText);
    const [firstWord] = query.words;
    if (firstWord === undefined) return items;
    // Built on first use, because a search is created while its module loads at launch.
    entries ??= items.map(indexItem);

    // Half a rank puts a primary name ahead of an equally good alternate name.
    const rankEntry = (names: IndexedName[]) =>
      Math.min(...names.map((name, index) => rankName(name, query) + (index > 0 ? 0.5 : 0)));

    return entries
      .filter(({ joinedNames }) => joinedNames.includes(firstWord))
      .map(({ item, names }) => ({ item, rank: rankEntry(names) }))
      .filter(({ rank }) => rank < Infinity)
      .sort((first, second) => first.rank - second.rank)
      .map(({ item }) => item);
  };
}

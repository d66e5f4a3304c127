import { compareStrings, groupBy, memoize } from "./collections";
import { foldText } from "./text";

const OTHER_SECTION_TITLE = "#";
const LEADING_SYMBOLS = /^[^\p{L}\p{N}]+/u;
const FIRST_LETTER = /^\p{L}/u;
// The highest code unit, so that names without a first letter sort last.
const OTHER_SECTION_PREFIX = "\uFFFF";

interface Named {
  name: string;
}

/** Shaped for `SectionList`. */
export interface AlphabeticalSection<TItem> {
  title: string;
  data: TItem[];
}

// One key decides both the order and the section, so a section is never split.
const getSortKey = memoize(({ name }: Named): string => {
  const key = foldText(name).replace(LEADING_SYMBOLS, "");
  return FIRST_LETTER.test(key) ? key : OTHER_SECTION_PREFIX + key;
}, new WeakMap());

function sortWithKeys<TItem extends Named>(
  items: readonly TItem[],
): { item: TItem; key: string }[] {
  return items
    .map((item) => ({ item, key: getSortKey(item) }))
    .sort((first, second) => compareStrings(first.key, second.key));
}

/** Ignores case, accents and leading emoji: otto, Özlem, Paul, Zoe. */
export function sortByName<TItem extends Named>(items: readonly TItem[]): TItem[] {
  return sortWithKeys(items).map(({ item }) => item);
}

/** Sorts `items` into one section per first letter, followed by "#" for all other names. */
export function getAlphabeticalSections<TItem extends Named>(
  items: readonly TItem[],
): AlphabeticalSection<TItem>[] {
  const entriesByTitle = groupBy(
    sortWithKeys(items),
    ({ key }) => key.match(FIRST_LETTER)?.[0].toUpperCase() ?? OTHER_SECTION_TITLE,
  );
  return Array.from(entriesByTitle, ([title, entries]) => ({
    title,
    data: entries.map(({ item }) => item),
  }));
}

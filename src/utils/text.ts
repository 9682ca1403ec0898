const MAX_LISTED_NAME_COUNT = 3;

const TITLE_OR_INITIAL_PATTERN =
  /^(aunt|auntie|dr|miss|mr|mrs|ms|mx|my|prof|rev|sir|the|uncle|.|.*\.)$/iu;

/** Returns, for example, `1 contact` or `3 contacts`. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns, for example, `a, b and c`. Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

/** Returns the first word, or all of `name` if that is a title or an initial, as the server does. */
export function getShortName(name: string): string {
  const [firstWord = name] = name.split(' ');
  return TITLE_OR_INITIAL_PATTERN.test(firstWord) ? name : firstWord;
}

/** Returns, for example, `Sam, Priya and Dad` or `Sam, Priya and 18 others`. */
export function formatNames(people: { name: string }[]): string {
  const names = people.map(person => getShortName(person.name));
  if (names.length <= MAX_LISTED_NAME_COUNT) {
    return formatList(names);
  }
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
  return formatList([...listedNames, formatCount(names.length - listedNames.length, 'other')]);
}

const MAX_LISTED_NAME_COUNT = 3;

/** Returns, for example, `1 contact` or `3 contacts`. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns, for example, `a, b and c`. Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

/** Keeps a title with the word after it, so that `Dr Rao` doesn't become `Dr`. */
export function getShortName(name: string): string {
  return /^((dr|mr|mrs|ms|miss|aunt|auntie|uncle|my|the)\.? )?\S+/i.exec(name)?.[0] ?? name;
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

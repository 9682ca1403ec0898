import type { TestApplication } from './startApplication';

/** Returns the stored JSON of every slice, as one string. */
export async function readStoredState({ services, store }: TestApplication) {
  const items = await Promise.all(
    Object.keys(store.getState()).map(name => services.storage.getItem(`persist:${name}`)),
  );
  return items.join('');
}

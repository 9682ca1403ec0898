import type { LinksService } from '../../src/services/links/LinksService';

export interface FakeLinks extends LinksService {
  openedUrls: string[];
}

export function createFakeLinks(): FakeLinks {
  const openedUrls: string[] = [];
  return {
    openUrl: url => {
      openedUrls.push(url);
      return Promise.resolve(true);
    },
    openedUrls,
  };
}

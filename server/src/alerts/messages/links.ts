import type { AlertMessageInput } from './message-input.js';

/** The path is short because every character of a text counts. */
export function formatContactPagePath(linkToken: string): string {
  return `/a/${linkToken}`;
}

export function getContactPageUrl({ publicUrl, linkToken }: AlertMessageInput): string | null {
  return linkToken === null ? null : `${publicUrl}${formatContactPagePath(linkToken)}`;
}

export function getPhotoPageUrl(input: AlertMessageInput): string | null {
  const pageUrl = getContactPageUrl(input);
  return pageUrl === null || input.alert.photoId === null ? null : `${pageUrl}/photo`;
}

/** Returns the owner's address for a photo, relative to the API's address. */
export function getPhotoUrl(photoId: string): string {
  return `/photos/${photoId}`;
}

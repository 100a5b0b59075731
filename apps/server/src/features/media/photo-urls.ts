/** The path of a photo that needs a session token. */
export function getPhotoUrl(photoId: string): string {
  return `/v1/photos/${photoId}`;
}

/** The path of a business's logo or cover, which anyone may fetch. */
export function getPublicPhotoUrl(photoId: string | null): string | null {
  return photoId && `/v1/public/photos/${photoId}`;
}

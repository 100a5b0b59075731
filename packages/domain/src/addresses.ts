/** Appends `postcode` unless `addressText` already contains it. */
export function formatAddress({
  addressText,
  postcode,
}: {
  addressText: string;
  postcode: string | null;
}): string {
  return postcode && !addressText.includes(postcode)
    ? `${addressText} ${postcode}`.trim()
    : addressText;
}

export const MEDIA_ERRORS = {
  photo_unsupported: {
    status: 415,
    message: "That file isn't a photo we can read. Use JPEG, PNG or WebP.",
  },
  photo_heic: {
    status: 415,
    message: "HEIC photos can't be read. Use JPEG, PNG or WebP.",
  },
  photo_too_large: {
    status: 413,
    message:
      "A photo can be up to 15 MB and 50 megapixels. Choose a smaller one.",
  },
  photo_unknown: {
    status: 400,
    message: "That photo wasn't uploaded from this account. Upload it again.",
  },
};

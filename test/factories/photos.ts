import sharp from "sharp";

export function createImage({ width = 120, height = 90 } = {}) {
  return sharp({
    create: { width, height, channels: 3, background: "#7c93ad" },
  });
}

export async function uploadPhoto(account) {
  return account.uploadFile(
    "/v1/photos",
    await createImage().jpeg().toBuffer(),
    "photo.jpg",
  );
}

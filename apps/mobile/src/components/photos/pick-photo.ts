import { delay } from "es-toolkit/promise";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from "expo-image-picker";
import { Platform } from "react-native";

export type PhotoSource = "camera" | "library";

export type PickResult =
  | { state: "picked"; uri: string }
  | { state: "cancelled" | "denied" | "failed" };

/**
 * On iOS the picker resolves as its dismissal begins, and does not report the end.
 * A Modal beneath it that closes before then is never dismissed.
 */
const PICKER_DISMISSAL_MS = Platform.OS === "ios" ? 700 : 0;

/** Converts to JPEG, because the server cannot decode HEIC. A PNG stays one, so that a transparent logo does not turn black. */
async function resizePhoto(
  { uri, width, height, mimeType }: ImagePickerAsset,
  maxEdgePixels: number,
): Promise<string> {
  const manipulation = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxEdgePixels) {
    manipulation.resize(
      width > height ? { width: maxEdgePixels } : { height: maxEdgePixels },
    );
  }

  const image = await manipulation.renderAsync();
  const savedImage = await image.saveAsync({
    format: mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: 0.8,
  });

  return savedImage.uri;
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && /permission/i.test(error.message);
}

/** The system's photo picker needs no permission, so only the camera's is requested up front. */
export async function pickPhoto(
  source: PhotoSource,
  maxEdgePixels: number,
): Promise<PickResult> {
  try {
    if (source === "camera" && !(await requestCameraPermissionsAsync()).granted)
      return { state: "denied" };

    const launchPicker =
      source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: "images" })).assets?.[0];
    if (!asset) return { state: "cancelled" };

    const [uri] = await Promise.all([
      resizePhoto(asset, maxEdgePixels),
      delay(PICKER_DISMISSAL_MS),
    ]);

    return { state: "picked", uri };
  } catch (error) {
    return { state: isPermissionError(error) ? "denied" : "failed" };
  }
}

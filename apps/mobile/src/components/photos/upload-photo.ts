import { buildUpload, readData } from "../../platform/http-client";
import type { Runtime, Schemas } from "../../platform/runtime";

export async function uploadPhoto(
  { http, services }: Runtime,
  uri: string,
): Promise<Schemas["Photo"]> {
  const file = await services.files.openFile(uri);

  return readData(http.POST("/v1/photos", buildUpload(file)));
}

import { Share } from "react-native";
import type { Services } from "../services";
import { watchConnectivity } from "./connectivity";
import { deviceFiles } from "./files";
import { devicePush } from "./push";
import { deviceSecureStorage } from "./secure-storage";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    secureStorage: deviceSecureStorage,
    files: deviceFiles,
    push: devicePush,
    async shareLink(url) {
      await Share.share({ message: url });
    },
    watchConnectivity,
  };
}

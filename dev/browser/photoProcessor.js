import { createPhotoProcessor } from "../../services/photoProcessor";

export function createBrowserPhotoProcessor() {
  return createPhotoProcessor({
    readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    deleteFile: (uri) => URL.revokeObjectURL(uri)
  });
}

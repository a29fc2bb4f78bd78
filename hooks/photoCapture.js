import { useEffect, useEffectEvent, useState } from "react";

import { useServices } from "../contexts/ServicesContext";
import { useToast } from "../contexts/ToastContext";
import { PermissionDeniedError } from "../utils/captureErrors";
import { resolveCaptureTime } from "../utils/captureTime";
import { FIELD_MESSAGES } from "../utils/inputMessages";
import { useAccountQuery } from "./account";
import { usePhotoFiles } from "./photos";

const PICKER_ERROR_MESSAGES = {
  camera: "カメラを使えませんでした。もう一度お試しください。",
  library: "写真をひらけませんでした。通信状況と空き容量をご確認ください。"
};

/** pickPhotos resolves an empty list after a cancellation, a denied permission or a failure. */
export function usePhotoPicker() {
  const { photoPicker } = useServices();
  const { showToast } = useToast();
  const [isPicking, setIsPicking] = useState(false);
  const [denial, setDenial] = useState({ isVisible: false, permission: "library" });

  /** @param {"camera" | "library"} source */
  async function pickPhotos(source, selectionLimit) {
    // The picker closes before it has copied the files, so the screen is reachable meanwhile.
    if (isPicking) return [];
    setIsPicking(true);
    try {
      return source === "camera"
        ? await photoPicker.takePhoto()
        : await photoPicker.pickLibraryPhotos(selectionLimit);
    } catch (error) {
      if (error instanceof PermissionDeniedError) {
        setDenial({ isVisible: true, permission: error.permission });
      } else {
        showToast(PICKER_ERROR_MESSAGES[source], "error");
      }
      return [];
    } finally {
      setIsPicking(false);
    }
  }

  return {
    isPicking,
    pickPhotos,
    permissionSheet: { ...denial, onClose: () => setDenial({ ...denial, isVisible: false }) }
  };
}

/** Calls onRecovered with the photos that were picked while Android had ended the process. */
export function usePendingPhotos(onRecovered) {
  const { photoPicker } = useServices();
  const { showToast } = useToast();
  const handleRecovered = useEffectEvent(onRecovered);

  useEffect(() => {
    photoPicker.getPendingPhotos().then(
      (pickedPhotos) => pickedPhotos.length > 0 && handleRecovered(pickedPhotos),
      () => showToast(PICKER_ERROR_MESSAGES.library, "error")
    );
  }, [photoPicker, showToast]);
}

/** Returns a function that tells the user that an entry has no free photo slot. */
export function useExtraPhotoRefusal() {
  const { haptics } = useServices();
  const { showToast } = useToast();

  return () => {
    haptics.playWarning();
    showToast(FIELD_MESSAGES.photoIds.tooMany);
  };
}

export function usePhotoPreparation() {
  const { crypto, photoProcessor } = useServices();
  const photoFiles = usePhotoFiles();
  const homeTimeZone = useAccountQuery().data?.timezone;

  return {
    /**
     * Processes pickedPhoto into durable storage.
     *
     * @returns {Promise<import("../utils/draft").DraftPhoto | null>} Null once signal is aborted.
     */
    async preparePhoto(pickedPhoto, signal) {
      const { uri, ...dimensions } = await photoProcessor.processPhoto(pickedPhoto);
      const id = crypto.generateId();
      await photoFiles.storePhoto(uri, id);
      if (signal.aborted) {
        await photoFiles.deletePhoto(id);
        return null;
      }
      const time = resolveCaptureTime(pickedPhoto.captureTime, { now: new Date(), homeTimeZone });
      return { id, ...dimensions, time };
    },

    /** Deletes the files of draft photos, except those that a saved entry still has to upload. */
    discardPhotos: (photos) =>
      Promise.allSettled(photos.map(({ id }) => photoFiles.deletePhoto(id)))
  };
}

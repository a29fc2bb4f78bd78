import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { MAX_PHOTOS_PER_ENTRY } from "../constants/limits";
import { useServices } from "../contexts/ServicesContext";
import { useToast } from "../contexts/ToastContext";
import {
  addDraftPhoto,
  getDraftFields,
  removeDraftPhoto,
  setDraftPhotoPlace
} from "../utils/draft";
import { getPhotoErrorMessage } from "../utils/inputMessages";
import {
  useExtraPhotoRefusal,
  usePendingPhotos,
  usePhotoPicker,
  usePhotoPreparation
} from "./photoCapture";
import { usePhotoQuota } from "./photoQuota";
import { usePlaceLookups } from "./placeLookups";

const NO_REFUSAL = { isVisible: false, addedPhotoIds: [], refusedPhotos: [] };

/** Adds photos to an entry draft within the limits of the entry and of the plan. */
export function useDraftPhotos(draft, updateDraft) {
  const { haptics } = useServices();
  const { showToast } = useToast();
  const refuseExtraPhoto = useExtraPhotoRefusal();
  const quota = usePhotoQuota();
  const { isPicking, pickPhotos, permissionSheet } = usePhotoPicker();
  const { preparePhoto, discardPhotos } = usePhotoPreparation();
  const { startLookup, applyLookups } = usePlaceLookups();
  const [processingCount, setProcessingCount] = useState(0);
  const [refusal, setRefusal] = useState(NO_REFUSAL);
  const unmountSignal = useRef(null);

  const photoCount = getDraftFields(draft).photoIds.length + processingCount;
  const addedCount = photoCount - draft.baseFields.photoIds.length;
  const freeSlotCount = MAX_PHOTOS_PER_ENTRY - photoCount;

  async function addPhoto(pickedPhoto) {
    try {
      const photo = await preparePhoto(pickedPhoto, unmountSignal.current);
      if (!photo) return null;
      updateDraft((current) => addDraftPhoto(current, photo));
      startLookup(photo.id, pickedPhoto).then((name) =>
        updateDraft((current) => setDraftPhotoPlace(current, photo.id, name))
      );
      return photo.id;
    } catch (error) {
      showToast(getPhotoErrorMessage(error), "error");
      return null;
    }
  }

  async function addWithinLimits(pickedPhotos) {
    if (pickedPhotos.length > freeSlotCount) refuseExtraPhoto();
    const candidates = pickedPhotos.slice(0, freeSlotCount);
    const acceptedPhotos = candidates.slice(0, Math.max(quota.remainingCount - addedCount, 0));
    const refusedPhotos = candidates.slice(acceptedPhotos.length);

    setProcessingCount((count) => count + acceptedPhotos.length);
    const photoIds = [];
    // One decoded original in memory at a time.
    for (const pickedPhoto of acceptedPhotos) {
      photoIds.push(await addPhoto(pickedPhoto));
      setProcessingCount((count) => count - 1);
    }

    const isRefused = refusedPhotos.length > 0;
    if (isRefused) haptics.playWarning();
    setRefusal({ isVisible: isRefused, addedPhotoIds: photoIds.filter(Boolean), refusedPhotos });
  }

  // The mutation runs the latest render's function, so the limits are those after picking.
  const addition = useMutation({ mutationFn: addWithinLimits });

  function addPickedPhotos(pickedPhotos) {
    if (pickedPhotos.length > 0) addition.mutate(pickedPhotos);
  }

  function removePhoto(photoId) {
    updateDraft((current) => removeDraftPhoto(current, photoId));
    discardPhotos(draft.newPhotos.filter(({ id }) => id === photoId));
  }

  usePendingPhotos(addPickedPhotos);

  useEffect(() => {
    const controller = new AbortController();
    unmountSignal.current = controller.signal;
    return () => controller.abort();
  }, []);

  const addRefusedPhotos = useEffectEvent(() => addPickedPhotos(refusal.refusedPhotos));
  useEffect(() => {
    if (quota.photoLimit === null) addRefusedPhotos();
  }, [quota.photoLimit]);

  return {
    loadingCount: processingCount + Number(isPicking),
    freeSlotCount,
    addPhotosFrom: (source) => pickPhotos(source, freeSlotCount).then(addPickedPhotos),
    refuseExtraPhoto,
    removePhoto,
    applyPlaceLookups: () => applyLookups(draft, getDraftFields(draft).photoIds),
    permissionSheet,
    limitSheet: {
      ...refusal,
      draftPhotoCount: photoCount,
      netAddedCount: addedCount,
      photoLimit: quota.photoLimit,
      usedCount: quota.usedCount + addedCount,
      onClose: () => setRefusal({ ...refusal, isVisible: false })
    }
  };
}

import { useCallback, useState } from "react";

import { useServices } from "../contexts/ServicesContext";
import { useToast } from "../contexts/ToastContext";
import { InvalidPhotoError } from "../utils/captureErrors";
import { formatJapaneseMonthDay } from "../utils/dateFormat";
import { buildEntryFields, buildPhotoRecord } from "../utils/draft";
import { validateEntry } from "../utils/entryRules";
import { getLocalDate } from "../utils/entryTime";
import {
  getFirstErrorMessage,
  getPhotoErrorMessage,
  STORAGE_ERROR_MESSAGE
} from "../utils/inputMessages";
import {
  addImportPhoto,
  createImportDraft,
  getDayFields,
  getIncludedDays,
  listImportPhotos,
  MAX_IMPORT_PHOTO_COUNT,
  preselectDays,
  removeImportDay,
  setUndatedPhotoTime,
  sortByCaptureTime,
  updateImportDay
} from "../utils/photoImport";
import { useBatch } from "./batch";
import { useDraftProtection } from "./drafts";
import { useEntries, useEntryActions } from "./entries";
import { usePendingPhotos, usePhotoPicker, usePhotoPreparation } from "./photoCapture";
import { usePhotoQuota } from "./photoQuota";
import { usePlaceLookups } from "./placeLookups";

/** The state and actions of 写真からふりかえる. */
export function usePhotoImport(storedDraft) {
  const { crypto, haptics } = useServices();
  const { showToast } = useToast();
  const { entries } = useEntries();
  const { saveEntry } = useEntryActions();
  const quota = usePhotoQuota();
  const { isPicking, pickPhotos, permissionSheet } = usePhotoPicker();
  const { preparePhoto, discardPhotos } = usePhotoPreparation();
  const { startLookup, applyLookups, clearLookups } = usePlaceLookups();
  const { progress, runBatch, cancelBatch } = useBatch();
  const emptyDraft = createImportDraft({ hasPhotoLimit: quota.photoLimit !== null });
  const [draft, setDraft] = useState(storedDraft ?? emptyDraft);
  const photos = listImportPhotos(draft);
  const { returnToTimeline, ...protection } = useDraftProtection({
    kind: "import",
    draft,
    hasChanges: photos.length > 0 || isPicking,
    photos
  });

  const updateDay = useCallback(
    (localDate, changes) => setDraft((current) => updateImportDay(current, localDate, changes)),
    []
  );

  async function lookUpDayPlace(localDate, pickedPhoto) {
    const defaultPlaceName = await startLookup(localDate, pickedPhoto);
    if (defaultPlaceName) updateDay(localDate, { defaultPlaceName });
  }

  async function readPhotos(pickedPhotos) {
    if (pickedPhotos.length > MAX_IMPORT_PHOTO_COUNT) {
      showToast(`一度にえらべる写真は${MAX_IMPORT_PHOTO_COUNT}枚までです`);
    }
    const preparedPhotos = [];

    async function readPhoto(pickedPhoto, signal) {
      try {
        const photo = await preparePhoto(pickedPhoto, signal);
        if (!photo) return;
        const entryId = crypto.generateId();
        preparedPhotos.push(photo);
        setDraft((current) => addImportPhoto(current, photo, entryId));
        if (photo.time) lookUpDayPlace(getLocalDate(photo.time), pickedPhoto);
      } catch (error) {
        setDraft((current) => ({ ...current, unreadableCount: current.unreadableCount + 1 }));
        if (!(error instanceof InvalidPhotoError)) showToast(getPhotoErrorMessage(error), "error");
      }
    }

    setDraft(emptyDraft);
    clearLookups();
    const acceptedPhotos = sortByCaptureTime(pickedPhotos.slice(0, MAX_IMPORT_PHOTO_COUNT));
    if (await runBatch("reading", acceptedPhotos, readPhoto)) {
      const remainingPhotoCount = quota.remainingCount;
      setDraft((current) => preselectDays(current, { entries, remainingPhotoCount }));
    } else {
      setDraft(emptyDraft);
      await discardPhotos(preparedPhotos);
    }
  }

  usePendingPhotos(readPhotos);

  const getEntryFields = (day) => buildEntryFields(getDayFields(day, draft.preselectedCount));

  function describeDayError(day) {
    const message = getFirstErrorMessage(validateEntry(getEntryFields(day), new Date()));
    return message && `${formatJapaneseMonthDay(day.localDate)}：${message}`;
  }

  async function saveDay(day) {
    const fields = getEntryFields(day);
    const selectedPhotos = day.photos.filter(({ id }) => fields.photoIds.includes(id));
    await saveEntry({ id: day.entryId, ...fields }, selectedPhotos.map(buildPhotoRecord));
    applyLookups(day, [day.localDate]);
    setDraft((current) => removeImportDay(current, day.localDate));
    await discardPhotos(day.photos);
  }

  /** After a cancellation or a failure, the days that are not saved yet stay in the draft. */
  async function saveDays() {
    const days = getIncludedDays(draft);
    const errorMessage = days.map(describeDayError).find(Boolean);
    if (errorMessage) return showToast(errorMessage, "error");
    try {
      if (!(await runBatch("saving", days, saveDay))) return showToast("途中までのこしました");
      haptics.playSuccess();
      showToast(`${days.length}日分をのこしました`, "success");
      returnToTimeline(days[0].entryId);
    } catch {
      showToast(STORAGE_ERROR_MESSAGE, "error");
    }
  }

  function setPhotoTime(photo, time) {
    const entryId = crypto.generateId();
    setDraft((current) => setUndatedPhotoTime(current, photo, time, entryId));
  }

  return {
    ...protection,
    draft,
    hasPhotos: photos.length > 0,
    isPicking,
    progress,
    quota,
    permissionSheet,
    startImport: () => pickPhotos("library", MAX_IMPORT_PHOTO_COUNT).then(readPhotos),
    cancelBatch,
    updateDay,
    setPhotoTime,
    saveDays
  };
}

import { fireEvent, screen } from "expo-router/testing-library";

import { buildPickedPhoto } from "../fakes/photoPicker";
import { pressControl } from "./pressControl";
import { advanceTime } from "./renderRoute";

export const COORDINATES = { latitude: 35.3, longitude: 139.48 };

export const buildPickedPhotos = (length) => Array.from({ length }, () => buildPickedPhoto());

export const getButton = (name) => screen.getByRole("button", { name });

export const queryPhotoSlots = () =>
  screen.queryAllByLabelText(/^\d枚目の写真$/, { includeHiddenElements: true });

export const listServerEntries = (api) => [...api.entries.values()];

export const rejectWithFullDisk = () => Promise.reject(new Error("ENOSPC"));

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pickPhotos(services, pickedPhotos, buttonName = "写真をえらぶ") {
  services.photoPicker.selection = pickedPhotos;
  await pressControl(buttonName);
}

/** Sets the open date picker to wallClockTime, "yyyy-MM-ddTHH:mm". */
export function setPickerDate(wallClockTime) {
  fireEvent(screen.getByTestId("date-time-picker"), "change", new Date(wallClockTime));
}

export async function changeOnAnotherPhone({ api, services }, changes) {
  api.updateEntry(changes);
  services.liveUpdates.emitEntriesChanged();
  await advanceTime();
}

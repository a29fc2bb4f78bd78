import { MAX_PHOTOS_PER_ENTRY } from "../../constants/limits";
import { SimulatedWriteError } from "./phone";

const FIRST_DAY = Date.parse("2024-01-01T00:00:00Z");
const SECONDS_IN_FOUR_MONTHS = 120 * 24 * 60 * 60;
const CLOCK_OFFSETS_MS = [0, 0, 3_000, -3_000, 20_000, -20_000, 86_400_000, -86_400_000];
const NOTES = ["海でかき氷", "雨の鎌倉", "ランチは蕎麦", "スタバで新作ラテ", "𠮷野家で牛丼🍚"];

const drawNote = (random) => `${random.drawItem(NOTES)} ${random.drawUuid().slice(0, 8)}`;
const drawTime = (random) =>
  new Date(FIRST_DAY + random.drawInteger(SECONDS_IN_FOUR_MONTHS) * 1000).toISOString();

function listEditableEntries({ phone, fixedEntryIds }) {
  return phone.listEntries().filter((entry) => !fixedEntryIds.has(entry.id));
}

/** Runs changeEntry and describes it for the oracle, with what the phone showed just before it. */
async function observeAction({ phone }, entryId, changeEntry) {
  const { entryStore } = phone.diary;
  const shownEntry = entryStore.getEntry(entryId) ?? { stamps: {}, photoIds: [] };
  const { stamps: shownStamps, photoIds: shownPhotoIds } = shownEntry;
  await changeEntry(entryStore);
  const { change } = entryStore.listOutboxItems().find((item) => item.entryId === entryId);
  const { mutationId } = change;
  return { entryId, mutationId, clockTime: phone.getNow(), shownStamps, shownPhotoIds };
}

async function saveEntry(context, entryId, fields, newPhotos = []) {
  const action = await observeAction(context, entryId, (entryStore) =>
    entryStore.saveEntry({ id: entryId, ...fields }, newPhotos)
  );
  const addedPhotoIds = newPhotos.map((photo) => photo.id);
  context.oracle.recordSave(action, { ...fields, addedPhotoIds });
}

function takePhotos({ phone, random }, photoCount) {
  return Promise.all(Array.from({ length: photoCount }, () => phone.takePhoto(random.drawUuid())));
}

export async function createEntry(context, photoCount = context.random.drawInteger(4)) {
  const { random } = context;
  const entryId = random.drawUuid();
  const photos = await takePhotos(context, photoCount);
  const values = {
    note: drawNote(random),
    occurredAt: drawTime(random),
    placeName: null,
    photoIds: photos.map((photo) => photo.id),
    isFavorite: false
  };
  await saveEntry(context, entryId, values, photos);
  return entryId;
}

async function editEntry(context, entry) {
  const { random } = context;
  const canClearNote = entry.note !== "" && entry.photoIds.length > 0;
  const changedValues = random.drawItem([
    { note: drawNote(random) },
    { note: canClearNote ? "" : drawNote(random) },
    { note: drawNote(random), occurredAt: drawTime(random) },
    { occurredAt: drawTime(random) },
    { placeName: `鎌倉市 ${random.drawUuid().slice(0, 8)}` },
    { tags: [random.drawUuid().slice(0, 8)] },
    { isFavorite: !entry.isFavorite }
  ]);
  await saveEntry(context, entry.id, changedValues);
}

/** Reverses the photos of entry, removes some, and adds at least minAddedCount. */
async function changePhotos(context, entry, minAddedCount = 0) {
  const { random } = context;
  const reversedIds = entry.photoIds.toReversed();
  const keptIds = reversedIds
    .slice(random.drawItem([0, 0, 1, 1, 2]))
    .slice(0, MAX_PHOTOS_PER_ENTRY - minAddedCount);
  const removedPhotoIds = reversedIds.filter((photoId) => !keptIds.includes(photoId));
  const needsPhoto =
    keptIds.join() === entry.photoIds.join() || (keptIds.length === 0 && entry.note === "");
  const addedCount = Math.max(minAddedCount, Number(needsPhoto), random.drawItem([0, 0, 0, 1, 3]));
  const freeSlotCount = MAX_PHOTOS_PER_ENTRY - keptIds.length;
  const photos = await takePhotos(context, Math.min(addedCount, freeSlotCount));
  const photoIds = [...keptIds, ...photos.map((photo) => photo.id)];
  await saveEntry(context, entry.id, { photoIds, removedPhotoIds }, photos);
}

/** The editor opens before a sync, so its list lacks the changes that the sync pulls. */
async function changePhotosInStaleEditor(context, entry) {
  const { phone } = context;
  await phone.requestSync();
  await phone.waitForWrites();
  if (phone.diary.entryStore.getEntry(entry.id)) await changePhotos(context, entry, 1);
}

/** Keeps only the note or one photo, so that two such edits can leave an entry with neither. */
async function reduceContent(context, entry) {
  const parts = entry.note === "" ? entry.photoIds : [entry.note, ...entry.photoIds];
  if (parts.length < 2) return;
  const keptPart = context.random.drawItem(parts);
  const photoIds = entry.photoIds.filter((photoId) => photoId === keptPart);
  const removedPhotoIds = entry.photoIds.filter((photoId) => photoId !== keptPart);
  await saveEntry(context, entry.id, {
    ...(entry.note !== "" && entry.note !== keptPart && { note: "" }),
    ...(removedPhotoIds.length > 0 && { photoIds, removedPhotoIds })
  });
}

async function deleteEntry(context, { id }) {
  const action = await observeAction(context, id, (entryStore) => entryStore.deleteEntry(id));
  context.oracle.recordDeletion(action);
}

function withRandomEntry(changeEntry) {
  return (context) => {
    const entries = listEditableEntries(context);
    if (entries.length === 0) return createEntry(context);
    return changeEntry(context, context.random.drawItem(entries));
  };
}

/** The next steps then run while this sync's requests are in flight. */
async function startSync({ phone }) {
  phone.requestSync();
  await new Promise(setImmediate);
}

/** The second edit replaces an outbox change whose response has not arrived. */
async function editDuringSync(context, entry) {
  await editEntry(context, entry);
  await startSync(context);
  await context.phone.waitForWrites();
  const shownEntry = context.phone.diary.entryStore.getEntry(entry.id);
  if (shownEntry) await editEntry(context, shownEntry);
}

function changeConnection({ phone, random }) {
  phone.network.isConnected = random.drawBoolean(0.6);
}

function changeClock({ phone, random }) {
  phone.clockOffsetMs = random.drawItem(CLOCK_OFFSETS_MS);
}

const WEIGHTED_ACTIONS = [
  [3, createEntry],
  [8, withRandomEntry(editEntry)],
  [4, withRandomEntry(editDuringSync)],
  [6, withRandomEntry(changePhotos)],
  [3, withRandomEntry(changePhotosInStaleEditor)],
  [4, withRandomEntry(reduceContent)],
  [2, withRandomEntry(deleteEntry)],
  [12, ({ phone }) => phone.requestSync()],
  [5, startSync],
  [4, ({ phone, random }) => phone.restartApp(random.drawInteger(8))],
  [2, ({ phone }) => phone.network.deliverDelayedRequests()],
  [2, changeConnection],
  [2, changeClock]
].flatMap(([weight, action]) => Array(weight).fill(action));

export async function runRandomAction(context) {
  // The oracle needs the stamps that an action replaces, which a write in progress can change.
  await context.phone.waitForWrites();
  try {
    await context.random.drawItem(WEIGHTED_ACTIONS)(context);
  } catch (error) {
    // The user saw the save fail, so the oracle expects no trace of it.
    if (!(error instanceof SimulatedWriteError)) throw error;
  }
}

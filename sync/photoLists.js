export function includesPhoto(photos, photoId) {
  return photos.some((photo) => photo.id === photoId);
}

/** Appends those of newPhotos whose id is not in photos. */
export function addPhotos(photos, newPhotos) {
  return [...photos, ...newPhotos.filter((photo) => !includesPhoto(photos, photo.id))];
}

export function isPhotoUploaded(entry, photoId) {
  return includesPhoto(entry.uploadedPhotos, photoId);
}

export function isPhotoAwaited(entry, photoId) {
  return entry.photoIds.includes(photoId) && !isPhotoUploaded(entry, photoId);
}

export function isPhotoMoved(entry, photoId) {
  return photoId in entry.photoDestinations;
}

/** The user has denied `permission`: "camera", "library" or "location". */
export class PermissionDeniedError extends Error {
  constructor(permission) {
    super(`Access is denied for permission=${permission}`);
    this.name = "PermissionDeniedError";
    this.permission = permission;
  }
}

/** A picked file cannot become a photo. `reason` is "unreadable" or "tooLarge". */
export class InvalidPhotoError extends Error {
  constructor(reason, message, options) {
    super(message, options);
    this.name = "InvalidPhotoError";
    this.reason = reason;
  }
}

/** Expected failures. Each code is also a key under `errors` in the locale file. */
export const ErrorCode = {
  GALLERY_DENIED: 'galleryDenied',
  CAMERA_DENIED: 'cameraDenied',
  SAVE_DENIED: 'saveDenied',
  UNREADABLE_IMAGE: 'unreadableImage',
  IMAGE_TOO_LARGE: 'imageTooLarge',
  STORAGE_FULL: 'storageFull',
  DAMAGED_PROJECT: 'damagedProject',
  EMPTY_SUBJECT: 'emptySubject',
};

/** An expected failure. The UI shows the localized text of `code`; `message` is for developers. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

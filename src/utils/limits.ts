/** The server's limits, which the app enforces while the user types. */
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_PHOTO_COUNT = 20;
export const MAX_CREW_SIZE = 200;
export const MIN_PASSWORD_LENGTH = 10;

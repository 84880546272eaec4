export const BYTES_PER_MEGABYTE = 1_000_000;

/** Text limits count code points after trimming and NFC normalization. */
export const MAX_CARD_LABEL_LENGTH = 60;
export const MAX_CARD_DESCRIPTION_LENGTH = 200;
export const MAX_CATEGORY_NAME_LENGTH = 40;
export const MAX_LESSON_TITLE_LENGTH = 60;
export const MAX_STUDENT_NAME_LENGTH = 40;
export const MAX_SESSION_NOTE_LENGTH = 500;

export const MIN_LESSON_CATEGORY_COUNT = 2;
export const MAX_LESSON_CATEGORY_COUNT = 4;

export const MIN_TEXT_SCALE = 1;
export const MAX_TEXT_SCALE = 2;

export const MAX_IMAGE_EDGE_PX = 1024;
export const MAX_SOURCE_IMAGE_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_SOURCE_IMAGE_PIXELS = 250_000_000;
export const MAX_AUDIO_CLIP_MS = 15_000;

export const MAX_PACKAGE_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_BYTES = 2000 * BYTES_PER_MEGABYTE;

/** Android's AsyncStorage writes a value over 2 MiB but cannot read it back. */
export const MAX_VALUE_BYTES = 1_900_000;

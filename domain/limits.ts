export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const PIXELS_PER_MEGAPIXEL = 1_000_000;

export const MAX_TITLE_LENGTH = 200;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_NOTE_BODY_LENGTH = 20_000;
export const MAX_TASK_NOTE_LENGTH = 20_000;

export const MAX_FILE_SIZE_BYTES = 25 * BYTES_PER_MEGABYTE;
export const MAX_SCAN_PAGE_COUNT = 30;
export const MAX_IMAGE_PIXEL_COUNT = 50 * PIXELS_PER_MEGAPIXEL;

export const MAX_DOCUMENT_TEXT_LENGTH = 2_000_000;
export const MAX_DOCUMENT_PAGE_COUNT = 500;
export const MAX_DOCUMENT_OCR_PAGE_COUNT = 100;
export const MAX_UNZIPPED_DOCX_BYTES = 200 * BYTES_PER_MEGABYTE;

export const MAX_RECORDING_DURATION_SEC = { voice: 30 * 60, meeting: 3 * 60 * 60 } as const;

/** Length of `Memory.transcript` and `Memory.extractedText`; `textParts` holds the full text. */
export const MAX_INLINE_TEXT_LENGTH = 2_000;
export const MAX_SECTION_LENGTH = 8_000;
export const MAX_CORRECTION_LENGTH = 20_000;

export const MAX_CHUNK_LENGTH = 1_000;
export const MAX_QUESTION_LENGTH = 1_000;
export const MAX_RETRIEVED_CHUNK_COUNT = 8;
export const MIN_COSINE_SIMILARITY = 0.25;
export const DEFAULT_QUESTIONS_PER_MINUTE = 30;

export const MAX_MAGIC_LINKS_PER_HOUR = 5;
export const MAGIC_LINK_LIFETIME_MIN = 15;

/** Age at which the purge deletes an uploaded file whose memory was never created. */
export const ABANDONED_UPLOAD_AGE_DAYS = 7;

/** Limits that the phone and the server both enforce. */

/** Characters in one text answer or note. */
export const MAX_TEXT_LENGTH = 10_000;

/** Entries in the answers of one datasheet; a table row is one entry. */
export const MAX_ANSWER_COUNT = 2000;

/** Characters in the JSON of one datasheet's answers. */
export const MAX_ANSWERS_LENGTH = 1_000_000;

/** Vertices in one feature, with its inclusions. */
export const MAX_VERTEX_COUNT = 10_000;

/** Characters in the model name of a GNSS receiver. */
export const MAX_RECEIVER_MODEL_LENGTH = 80;

/** Characters in the reason for storing a fix that the accuracy limit rejects. */
export const MAX_OVERRIDE_REASON_LENGTH = 500;

export const MAX_PUSH_ITEM_COUNT = 500;

/** Bytes in a JSON request body, after decompression. */
export const MAX_REQUEST_BYTES = 8 * 1024 * 1024;

export const MAX_PULL_PAGE_SIZE = 1000;

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const MAX_MAP_LAYER_BYTES = 200 * 1024 * 1024;

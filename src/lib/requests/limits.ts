// These equal the server's limits. Lengths count code points after NFC and trimming.
export const MAX_NAME_COUNT = 20;
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 300;

export const MAX_ATTEMPT_COUNT = 3;

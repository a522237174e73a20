export const MAX_NOTE_LENGTH = 2000;
export const MAX_NAME_LENGTH = 120;
export const MAX_FACTOR_NAME_LENGTH = 30;

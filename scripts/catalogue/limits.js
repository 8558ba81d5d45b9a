export const MAX_FILE_MEGABYTES = 100;
export const MAX_SHOWS_PER_JSON_FILE = 100_000;
export const MAX_JSON_DEPTH = 32;
export const MAX_ROW_LENGTH = 50_000;
export const MAX_TITLE_LENGTH = 200;

// Every file is read and checked before the first write, so a run has to fit in memory.
export const MAX_EPISODES_PER_RUN = 250_000;

// A viewer's progress document lists the id of every episode that they have watched.
export const MAX_EPISODES_PER_SHOW = 10_000;

// Firestore stores up to 1 MiB a document, and counts fewer bytes for a guide page than its JSON has.
export const MAX_GUIDE_PAGE_BYTES = 1_000_000;

export const MAX_MAP_COUNT = 200;
export const MAX_PLACE_COUNT = 2000;
export const MAX_MEMBER_COUNT = 50;
export const MAX_BATCH_OPERATION_COUNT = 200;
export const MAX_REQUEST_BYTES = 1_000_000;

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_MAP_TITLE_LENGTH = 60;
export const MAX_INTRODUCTION_LENGTH = 280;
export const MAX_PLACE_NAME_LENGTH = 80;
export const MAX_PLACE_NOTE_LENGTH = 500;
export const MAX_PING_MESSAGE_LENGTH = 60;
export const MAX_REPORT_DETAILS_LENGTH = 500;
export const MAX_SEARCH_TEXT_LENGTH = 200;

/** Length as the server counts it: Unicode code points, after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

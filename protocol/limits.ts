/** Limits shared by the forms, the wire parsers and the relay. */

export const MIN_DURATION_MS = 1000;
export const MAX_DURATION_MS = 24 * 60 * 60 * 1000;

export interface IntegerRange {
  min: number;
  max: number;
}

export const ROUND_RANGE: IntegerRange = { min: 1, max: 99 };
export const SET_RANGE: IntegerRange = { min: 1, max: 20 };
export const CYCLE_RANGE: IntegerRange = { min: 2, max: 8 };

export const MAX_LAP_COUNT = 999;
export const MAX_EXERCISE_COUNT = 99;
export const MAX_STEP_COUNT = 200;
export const MAX_BLOCK_DEPTH = 2;
/** A run folds older starts, pauses and jumps into its origin. */
export const MAX_RUN_EVENT_COUNT = 24;
export const MAX_APPLIED_EVENT_ID_COUNT = 32;
export const MAX_EXTENDED_PHASE_COUNT = 200;
export const MAX_CONTROLLER_COUNT = 100;
export const MAX_PRESENCE_LIST_LENGTH = 100;
export const MAX_STATE_RECIPIENT_COUNT = 500;

/** Text limits count grapheme clusters. */
export const MAX_TITLE_LENGTH = 40;
export const MAX_DISPLAY_NAME_LENGTH = 20;
export const MAX_LAP_NAME_LENGTH = 20;
export const MAX_EXERCISE_NAME_LENGTH = 30;
export const MAX_STEP_NAME_LENGTH = 60;
export const MAX_PRESET_NAME_LENGTH = 30;
/** The longest standard emoji sequence has 15 UTF-16 code units. */
export const MAX_CODE_UNITS_PER_GRAPHEME = 16;
/**
 * The JSON length of all the names in one state. At up to 3 bytes a code unit, it
 * keeps the largest state under MAX_HOST_FRAME_BYTES.
 */
export const NAME_BUDGET_CODE_UNITS = 48_000;

export const MAX_HOST_FRAME_BYTES = 512 * 1024;
export const MAX_GUEST_FRAME_BYTES = 2 * 1024;

export const HEARTBEAT_INTERVAL_MS = 4000;

export const CUE_KINDS = [
  'work',
  'rest',
  'finish',
  'warning',
  'halfway',
] as const;
export type CueKind = (typeof CUE_KINDS)[number];

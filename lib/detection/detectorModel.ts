/** Side of the model's square RGB input, in pixels. */
export const DETECTOR_INPUT_SIZE = 300;

export const ANCHOR_COUNT = 1917;
export const CLASS_COUNT = 91;

/** The other animal classes are ignored: they triple the false positives. */
export const BIRD_CLASS_INDEX = 16;

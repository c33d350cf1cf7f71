/** A phone's system presses a focused control by itself. */
export const pressOnSpace: object = {};

/** The ids of the people whose threads are being read now. Their messages need no banner. */
export const openThreads = new Set<string>();

/** The ids of the lessons whose rooms are on screen. A room says its own lesson's news itself. */
export const openRooms = new Set<string>();

export { refundLesson } from './refunds.ts';
export { admitToRoom, recordAttendance, roomClosesAt } from './room.ts';
export { nextFreeSlots } from './slots.ts';

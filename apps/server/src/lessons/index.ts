export { refundLesson } from './refunds.ts';
export { admitToRoom, recordAttendance, closingTime } from './room.ts';

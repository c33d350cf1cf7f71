export { recordAttendance, type Recorded } from './attendance.ts';
export { logCallProgress } from './call-progress.ts';
export { refundLesson } from './refunds.ts';
export { admitToRoom, closingTime, type Admission } from './room.ts';
export { evidenceOf, onOutcome } from './settling.ts';

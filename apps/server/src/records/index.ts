export { withAttachments } from './children.ts';
export { deletedIds, ridesWithNewHorse } from './edits.ts';
export { moveHomework } from './homework.ts';
export { moveRide } from './move-ride.ts';
export { deleteRecords, editRecords } from './on-behalf.ts';
export { findRecord, horseCard, lockRide, ownedRide, recordsOf, type Stored } from './read.ts';
export { writeRecords, type RecordWrite } from './write.ts';

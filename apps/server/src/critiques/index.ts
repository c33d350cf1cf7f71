export { refundCritique } from './refunds.ts';
export { deleteCritiquePlayback, rideIsUnderCritique } from './removal.ts';

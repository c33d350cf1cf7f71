export { refundCritique } from './refunds.ts';
export { rideIsUnderCritique } from './removal.ts';

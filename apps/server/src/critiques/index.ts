export { refundCritique } from './refunds.ts';

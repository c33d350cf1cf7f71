export { CareDueSection } from './CareDue';
export { HorseCard } from './HorseCard';
export { HorsePicker } from './HorsePicker';
export { rideTitle } from './labels';
export { RideRow } from './RideRow';
export { SyncNotice } from './SyncNotice';
export { WorkOnNextSection } from './WorkOnNextSection';

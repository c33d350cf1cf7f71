import { recoverUploads } from './services/uploads/riderUploads';
import { defineRecoveryTask } from './device/background/recoveryTask';

defineRecoveryTask(recoverUploads);

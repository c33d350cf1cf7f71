import { recoverUploads } from './context/riderUploads';
import { defineRecoveryTask } from './device/recoveryTask';

defineRecoveryTask(recoverUploads);

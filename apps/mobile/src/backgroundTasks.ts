import { recoverUploads } from './context/riderUploads';
import { defineRecoveryTask } from './device/background/recoveryTask';

defineRecoveryTask(recoverUploads);

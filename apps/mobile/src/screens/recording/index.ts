export { AskForReplay } from './AskForReplay';
export { AskForReplayField } from './AskForReplayField';
export { RecordingChoice } from './RecordingChoice';
export { ReplaySettings } from './ReplaySettings';
export { UnsentReplay } from './UnsentReplay';

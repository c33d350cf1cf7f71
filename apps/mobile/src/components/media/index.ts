export { DocumentPicker } from './DocumentPicker';
export { MediaImage } from './MediaImage';
export { PhotoField } from './PhotoField';
export { RideVideoField, useDroppingPicks } from './RideVideoField';
export { RideVideoPanel } from './RideVideoPanel';
export { ShareVideoButton } from './ShareVideoButton';
export { UploadSettings } from './UploadSettings';
export { UploadsSection } from './UploadsSection';

export { DocumentPicker } from './DocumentPicker';
export { MediaImage } from './MediaImage';
export { PhotoField } from './PhotoField';
export { RideVideoField } from './RideVideoField';
export { RideVideoPanel } from './RideVideoPanel';
export { UploadSettings } from './UploadSettings';
export { UploadsSection } from './UploadsSection';

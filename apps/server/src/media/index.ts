export { requestCloseUp } from './closeups/requests.ts';
export { closeUpCopy, pinCloseUp } from './closeups/rows.ts';
export { ownedDocuments, storeDocument } from './documents.ts';
export { endGrants, grantMedia } from './grants.ts';
export {
  bestCopy,
  deleteMedia,
  ownsMedia,
  pinnedCopy,
  playbackCopy,
  storeMedia,
  type PlaybackCopy,
} from './library.ts';
export { storePhoto, storePhotoThumbnail } from './photos.ts';
export { sendFile } from './send.ts';
export {
  MediaTimeout,
  runFfmpeg,
  runFfprobe,
  serverBusy,
  UnreadableMedia,
} from './video/ffmpeg.ts';

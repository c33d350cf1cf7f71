// What needs Mediabunny. Load it through `device/media/videoTools`.
export { copySpan } from './copySpan';
export { readFacts } from './tracks';

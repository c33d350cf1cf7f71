/** Recording needs WebCodecs, which a browser offers only to a page that was served securely. */
export const canRecord = typeof VideoEncoder !== 'undefined';

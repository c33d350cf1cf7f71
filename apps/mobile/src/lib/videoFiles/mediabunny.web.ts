import { MATROSKA, MP4, MPEG_TS, QTFF, WEBM, type InputFormat } from 'mediabunny';

export * from './mediabunny';

/** A laptop also holds the files of camcorders and screen recorders. */
export const FORMATS: InputFormat[] = [MP4, QTFF, MATROSKA, WEBM, MPEG_TS];

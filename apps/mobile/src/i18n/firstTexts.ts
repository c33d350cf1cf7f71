import { en } from './en';
import { es } from './es';

/** The texts that the app starts with. A phone has them all, as its background tasks need some. */
export const firstTexts = { en, es };

import { cleanName } from './names.ts';

/** At four bytes each, this leaves room for a number and an extension within a file system's 255. */
const MOST_CHARACTERS = 56;
const FORBIDDEN = /[<>:"/\\|?*]/g;
/** Windows takes these for devices, whatever follows the dot. */
const DEVICE = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)/i;

/** Someone's words as the name of a file or folder, without an extension, on any system. It may be empty. */
export function safeFileName(text: string): string {
  const words = cleanName(text).normalize('NFC').replace(FORBIDDEN, ' ').replace(/\s+/g, ' ');
  const name = Array.from(words.replace(/^[ .-]+/, ''))
    .slice(0, MOST_CHARACTERS)
    .join('')
    .replace(/[ .]+$/, '');
  return DEVICE.test(name) ? `_${name}` : name;
}

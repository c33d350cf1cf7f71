import { posix } from 'node:path';
import { unzipSync } from 'fflate';
import { SaxesParser } from 'saxes';
import { tooManyRows, unreadable } from './refusals.ts';

/** A small file can unpack to gigabytes. */
const MAX_UNPACKED_BYTES = 60_000_000;
const BYTES_AT_ONCE = 65_536;

type Attributes = Record<string, string | undefined>;

export interface XmlListener {
  open?(tag: string, attributes: Attributes): void;
  /** `text` is what stood directly before the closing tag. */
  close?(tag: string, text: string): void;
}

interface Link {
  id: string;
  /** `worksheet`, `styles` and so on. */
  type: string;
  path: string;
}

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

/** The XML files in a workbook's archive, each read as a stream of tags and never held as a tree. */
export class WorkbookParts {
  private readonly files: Record<string, Uint8Array | undefined>;

  constructor(bytes: Buffer) {
    let unpacked = 0;
    this.files = unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (!/\.(xml|rels)$/.test(name)) return false;
        unpacked += originalSize;
        if (unpacked > MAX_UNPACKED_BYTES) throw tooManyRows();
        return true;
      },
    });
  }

  read(path: string, listener: XmlListener): void {
    const bytes = this.files[path];
    if (!bytes) throw unreadable();
    const parser = new SaxesParser();
    let text = '';
    parser.on('text', (more) => (text += more));
    parser.on('cdata', (more) => (text += more));
    parser.on('opentag', ({ name, attributes }) => {
      text = '';
      listener.open?.(withoutPrefix(name), attributes);
    });
    parser.on('closetag', ({ name }) => listener.close?.(withoutPrefix(name), text));
    const decoder = new TextDecoder();
    for (let start = 0; start < bytes.length; start += BYTES_AT_ONCE)
      parser.write(decoder.decode(bytes.subarray(start, start + BYTES_AT_ONCE), { stream: true }));
    parser.close();
  }

  /** The parts that the one at `path` refers to, of those that the archive holds. */
  linksOf(path: string): Link[] {
    const { dir, base } = posix.parse(path);
    const links: Link[] = [];
    this.read(posix.join(dir, '_rels', `${base}.rels`), {
      open(_tag, { Id: id = '', Type = '', Target = '' }) {
        links.push({
          id,
          type: posix.basename(Type),
          path: posix.resolve('/', dir, Target).slice(1),
        });
      },
    });
    return links.filter((link) => link.path in this.files);
  }
}

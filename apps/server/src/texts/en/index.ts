import { archive } from './archive.ts';
import { critiques } from './critiques.ts';
import { lessons } from './lessons.ts';
import { mail } from './mail.ts';
import { money } from './money.ts';
import { outcomes } from './outcomes.ts';
import { page } from './page.ts';
import { people } from './people.ts';
import { series } from './series.ts';
import { threads } from './threads.ts';
import { video } from './video.ts';

export const en = {
  archive,
  critiques,
  lessons,
  mail,
  money,
  outcomes,
  page,
  people,
  series,
  threads,
  video,
};

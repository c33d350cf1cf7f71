import { callArea } from '../screens/call';
import { critiquesArea } from '../screens/critiques';
import { homeArea } from '../screens/home';
import { importsArea } from '../screens/imports';
import { lessonsArea } from '../screens/lessons';
import { mailArea } from '../screens/mail';
import { mediaArea } from '../screens/media';
import { providersArea } from '../screens/providers';
import { recordsArea } from '../screens/records';
import { safetyArea } from '../screens/safety';
import { settingsArea } from '../screens/settings';
import { studentsArea } from '../screens/students';
import { threadsArea } from '../screens/threads';
import { walletArea } from '../screens/wallet';
import type { Area } from '../navigation/routes';

/** Each folder of `screens/` lists its own screens; this gathers them. */
export const areas: Area[] = [
  homeArea,
  callArea,
  lessonsArea,
  studentsArea,
  recordsArea,
  critiquesArea,
  mediaArea,
  settingsArea,
  mailArea,
  walletArea,
  providersArea,
  threadsArea,
  safetyArea,
  importsArea,
];

import { account } from './account';
import { booking } from './booking';
import { call } from './call';
import { common } from './common';
import { clips } from './clips';
import { critiques } from './critiques';
import { files } from './files';
import { home } from './home';
import { imports } from './imports';
import { lessons } from './lessons';
import { mail } from './mail';
import { media } from './media';
import { plans } from './plans';
import { player } from './player';
import { providers } from './providers';
import { recording } from './recording';
import { records } from './records';
import { results } from './results';
import { reviews } from './reviews';
import { safety } from './safety';
import { series } from './series';
import { stopwatch } from './stopwatch';
import { sync } from './sync';
import { students } from './students';
import { studio } from './studio';
import { threads } from './threads';
import { timer } from './timer';
import { wallet } from './wallet';
import { webApp } from './webApp';
import { youngRider } from './youngRider';

export const en = {
  account,
  booking,
  call,
  common,
  clips,
  critiques,
  files,
  home,
  imports,
  lessons,
  mail,
  media,
  player,
  providers,
  recording,
  records,
  stopwatch,
  results,
  timer,
  plans,
  reviews,
  safety,
  series,
  sync,
  students,
  studio,
  threads,
  wallet,
  webApp,
  youngRider,
};

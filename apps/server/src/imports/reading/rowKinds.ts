// What the word in a row's Type column makes of the row: a ride, care, a rest day or another sport.
import type { CareType, RideType } from '@railside/domain/records';
import { fold, keywords, LONGEST_NAME, readAnswer, vocabulary } from './words.ts';

export type RowKind =
  /** `plain` is set when the word says no more than `type` does, so it makes no title. */
  | { kind: 'ride'; type: RideType | null; plain: boolean }
  | { kind: 'care'; type: CareType; plain: boolean }
  | { kind: 'rest' }
  /** An `unsure` word, such as "Walk", is another sport only in a tracker's file. */
  | { kind: 'sport'; unsure: boolean };

const rideTypeNamed = vocabulary<RideType>({
  schooling: 'school,schooled,training,practice,arena,entrenamiento',
  lesson: 'lessons,clinic,clase,leccion,unterricht,reitstunde,cours,lecon',
  trail:
    'trails,trail ride,trail riding,hack,hacking,hack out,paseo,ruta,campo,ausritt,gelande,balade',
  groundwork:
    'lunge,lunging,lungeing,longe,longeing,in hand,pie a tierra,cuerda,bodenarbeit,longieren',
  show: 'competition,comp,horse show,concurso,competicion,turnier,concours',
});

const rideWord = keywords<RideType>({
  lesson: 'lesson,clinic,clase',
  schooling: 'schooling,practice,training,flatwork,prep,jumping',
  show: 'show,competition,jackpot,rodeo,futurity,derby,concurso',
  trail: 'trail,hack,hacked,hacking',
  groundwork: 'groundwork,lunge,lunged,lunging,lungeing',
});

const otherWord = vocabulary({
  /** What trackers call a ride, or anything that they have no word for. */
  equestrian:
    'equestrian sports,horseback riding,horse riding,horseback,equitacion,hipica,montar a caballo,deportes ecuestres,equitation,reiten,reitsport',
  workout: 'other,riding,monta,otro',
  rest: 'rest day,day off,off,no ride,box rest,stall rest,turnout,turn out,turned out,field rest,field day,descanso,dia libre,libre,ruhetag,pause,frei,repos,riposo,rust',
  unsure: 'run,walk,walking,hike,swim,swimming,ride,correr,caminar,carrera',
});

const sportWord = keywords({
  sport:
    'running,(trail|indoor|outdoor|track) (run|walk|cycle),core training,pickleball,padel,dance,dancing,boxing,fuerza,virtual ?(run|ride),treadmill,cycling,biking,bike,e ?bike ?ride,hiking,(pool|water) swim(ming)?,yoga,pilates,(strength|weight|interval) ?training,strength,gym,cardio,hiit,crossfit,elliptical,rowing,skiing,(alpine|nordic) ?ski,snowboard(ing)?,golf,tennis,soccer,climbing,kayaking,meditation,breathwork,ciclismo,natacion,senderismo,laufen,radfahren',
});

const CARE_WORDS: Record<CareType, string> = {
  vaccination: 'vaccinations?,vaccines?,vaccinated,shots,jabs?,booster,vacunas?,impfung,vaccin',
  worming: 'worming,wormer,wormed,deworming,dewormer,dewormed,desparasitacion,wurmkur,vermifuge',
  dental: 'dental,dentist,teeth,dentista,zahnarzt,dentiste',
  farrier: 'farrier,shoeing,shod,shoes,reset,trim,blacksmith,herrador,herraje,hufschmied,marechal',
  saddle_fit: 'saddle fit,saddle fitter,saddle fitting,saddler,sattler',
  bodywork: 'bodywork,massage,chiro,chiropractor,physio,osteopath,acupuncture,fisio,masaje',
  medication: 'medication,meds,injections?,medicacion',
  injury: 'injury,injured,lame,abscess,colic,lesion,cojo',
  vet: 'vet,veterinarian,veterinary,coggins,veterinario,tierarzt,veterinaire',
  other:
    'care,clipping,clipped,board,livery,feed,hay,grain,bedding,shavings,supplements?,insurance,pupilaje,pienso',
};
const careNamed = vocabulary(CARE_WORDS);
const careWord = keywords(CARE_WORDS);

/** For a whole cell that is one known word. */
export function kindNamed(cell: string): RowKind | undefined {
  if (cell.length > LONGEST_NAME) return undefined;
  const type = rideTypeNamed(cell);
  if (type) return { kind: 'ride', type, plain: true };
  const other = otherWord(cell);
  if (other === 'rest') return { kind: 'rest' };
  if (other === 'unsure') return { kind: 'sport', unsure: true };
  if (other) return { kind: 'ride', type: null, plain: true };
  const care = careNamed(cell);
  if (!care) return undefined;
  return { kind: 'care', type: care, plain: fold(cell) === fold(care) };
}

const BEGINS_WITH_REST =
  /^(rest|rested|day off|no rid(e|ing)|did ?n o?t ride|did not ride|didnt ride|not ridden|(box|stall) rest|turnout|groom(ed|ing)?( only)?$|descanso|dia libre|no monte)( |$)/;

/** A phone's health export writes "HKWorkoutActivityTypeEquestrianSports". */
const inWords = (cell: string): string =>
  cell.replace(/^HKWorkoutActivityType/, '').replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');

/** For a Type cell, which may say more: "Jump lesson", "Vet check". A ride's word wins over care's. */
export function readKind(written: string): RowKind | undefined {
  if (written.length > LONGEST_NAME) return undefined;
  const cell = inWords(written);
  const named = kindNamed(cell);
  if (named) return named;
  if (BEGINS_WITH_REST.test(fold(cell))) return { kind: 'rest' };
  if (sportWord(cell)) return { kind: 'sport', unsure: false };
  const type = rideWord(cell);
  if (type) return { kind: 'ride', type, plain: false };
  const care = careWord(cell);
  return care && { kind: 'care', type: care, plain: false };
}

export const isEquestrian = (cell: string): boolean => otherWord(inWords(cell)) === 'equestrian';

const statusWord = keywords({
  off: 'cancell?ed,rained (out|off),postponed,rescheduled,no show,skipped,missed,cancelad[ao],anulad[ao],abgesagt',
  on: 'completed?,done,attended,confirmed,ridden,rode,booked,scheduled,planned,completad[ao],hech[ao],realizad[ao]',
});

export const isStatus = (cell: string): boolean =>
  readAnswer(cell) !== undefined || !!statusWord(cell.slice(0, LONGEST_NAME));

export const isCalledOff = (cell: string): boolean =>
  statusWord(cell.slice(0, LONGEST_NAME)) === 'off';

export const isUndone = (cell: string): boolean =>
  readAnswer(cell) === false || /^planned$/i.test(cell);

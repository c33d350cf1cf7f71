// What a column's heading says that it holds.
import type { ColumnRole, DateOrder } from '@railside/domain/imports';
import { UNIT_NAMES } from './durations.ts';
import { fold, keywords, LONGEST_NAME, vocabulary } from './words.ts';

/** `time` is a heading that only its cells can explain: a length, a time of day or a run's time. */
export type HeadingRole = Exclude<ColumnRole, 'ignore'> | 'time';

const wholeHeading = vocabulary<HeadingRole>({
  date: 'ride date,date of ride,date ridden,date time,start date,fecha,datum,data,dato',
  horse:
    'horse name,horses name,name of horse,pony,mount,caballo,pferd,cheval,cavallo,paard,cavalo,hast,hest',
  type: 'ride type,type of ride,activity,activity type,session,session type,kind,sport,tipo,actividad,art,typ,activite',
  status: 'rode,ridden,did you ride,done,completed,attended,estado,montado',
  title: 'name,ride,ride name,titulo,titel,titre,titolo',
  note: 'notes,comment,comments,remarks,description,details,nota,notas,comentarios,observaciones,notiz,notizen,bemerkung,bemerkungen,kommentar,commentaire,commentaires,remarques,notities,opmerkingen,anteckningar',
  minutes: 'min,mins,minutes ridden,minutos,minuten,minuti,minuter',
  hours: 'hrs,hours ridden,horas,stunden,heures',
  seconds: 'secs,segundos,sekunden',
  duration:
    'length,ride time,time ridden,riding time,elapsed time,duracion,dauer,duree,durata,duur,duracao',
  time: 'tiempo,hora,zeit,temps,tempo,tijd,tid',
  start: 'start time,from,inicio,beginn,von,debut',
  end: 'end time,finish,to,until,fin,ende,bis',
  feel: 'felt,feeling,how it felt,rating,sensacion',
  exercises: 'exercise,ejercicios',
  discipline: 'disciplina,disziplin',
  result: 'score,percent,percentage,porcentaje,resultado,puntuacion,prozent,ergebnis,resultat',
  run_time: 'my time,our time,official time',
  penalty: 'penalties,penalty seconds,penalizacion',
  venue: 'location,arena,where,lugar,sede,ort,lieu',
  test: 'class,event,level,show,race,competition,prueba,nivel,concurso,prufung,epreuve',
  placing: 'place,placed,rank,position,puesto,clasificacion,platz,classement',
  winning_time: 'winners time,fastest time,tiempo ganador',
  division: 'div',
  division_gaps: 'division splits',
  stopwatch: '',
  cost: 'price,fee,paid,coste,costo,precio,kosten',
  id: 'railside id',
});

const KNOCKS = 'knocked,knocks,knockdowns?,tipped,barrels? (hit|down),hit barrels?,derribos';

/** In order: "Start date" is a date, and "Notes on the horse" a note. */
const wordInHeading = keywords({
  remark: 'notes?,comments?,remarks?,feedback,notas?,comentarios?',
  other:
    'id,lap,laps,avg,average,max,best,pace,speed,zone,hr,heart,temp,temperature,elevation,distance,weather,due,next,birth,born,age,breed,owner,rider,trainer,coach,judge,file,filename,email,zona',
  winning_time: 'winning,winner,winners,ganador,1 ?d time,(top|fast|fastest) time',
  note: 'description,details,remember,anything,thoughts,summary',
  date: 'date,datetime,fecha,datum',
  end: 'end,ended,finish,finished,stop,stopped,fin',
  start: 'start,started,began,begin,inicio',
  duration:
    'duration,duracion,how long,elapsed,length,(total|moving|ride|riding|saddle|workout) time,time (in|ridden|spent),minutes,mins?,minutos,hours,hrs,horas,cuanto tiempo',
  feel: 'feel,felt,feeling,rating,how (was|did),sensacion(es)?',
  exercises: 'exercises,ejercicios',
  discipline: 'discipline,disciplina',
  penalty: `penalty,penalties,${KNOCKS}`,
  placing: 'placing,placed,placement',
  result: 'score,result,percent,percentage,puntuacion,resultado',
  venue: 'venue,location,where,lugar',
  cost: 'cost,price,fee,amount',
  type: 'type,kind,category,sport,what did you do,tipo',
  test: 'class,test,event,prueba',
  horse: 'horse,horses,pony,caballo',
  title: 'title,name,titulo',
  time: 'time,tiempo,hora',
});

/** These hold the date only where no other column does: beside one, "Day" is the weekday. */
const weakDate = keywords({ date: 'day,dia,tag,jour,when,timestamp,marca temporal,created' });

/** A heading may state its unit, as in "Ride time (hrs)" or "duration_seconds". */
const statedUnit = keywords({
  other: 'km,kms,mi,miles,millas,ms,millis,milliseconds',
  duration: 'hh? mm( ss)?,mm? ss',
  hours: `hours,${UNIT_NAMES.hours}`,
  minutes: `minutes,${UNIT_NAMES.minutes}`,
  seconds: `seconds,${UNIT_NAMES.seconds}`,
});

export interface Heading {
  role: HeadingRole;
  /** 2 for a known heading, 1 for one that holds a known word, and 0 for a last resort. */
  certainty: number;
}

function plainHeading(label: string): Heading | undefined {
  if (label === '%') return { role: 'result', certainty: 2 };
  const name = label.replace(/[([].*/s, '');
  const whole = wholeHeading(label) ?? wholeHeading(name);
  // Only our own export's ids mean anything here.
  if (whole)
    return whole === 'id' && fold(name) === 'id' ? undefined : { role: whole, certainty: 2 };
  // The brackets may be what explains a question: "When was it? (date)".
  const role = wordInHeading(name) ?? wordInHeading(label);
  if (role === 'other') return undefined;
  if (role) return { role: role === 'remark' ? 'note' : role, certainty: 1 };
  return weakDate(name) && { role: 'date', certainty: 0 };
}

export function readHeading(written: string): Heading | undefined {
  if (written.length > LONGEST_NAME) return undefined;
  // Programs write "startTime" where people write "Start time".
  const label = written.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/['’]s\b/g, 's');
  const heading = plainHeading(label);
  if (heading?.role !== 'duration' && heading?.role !== 'time') return heading;
  const unit = statedUnit(label);
  if (unit === 'other') return undefined;
  // "Time (s)" may be a ride's length or a run's time.
  if (unit === 'seconds' && heading.role === 'time') return heading;
  return { ...heading, role: unit ?? heading.role };
}

const knocks = keywords({ knocks: KNOCKS });
/** Such a column counts barrels, where a penalty counts seconds. */
export const countsBarrels = (label: string): boolean => !!knocks(label);

export const includesPenalty = (label: string): boolean => /total|final|official/i.test(label);

const partWord = keywords({
  phase:
    'walk,trot,canter,lope,jog,gallop,halt,warm ?up,work,cool ?down,left,right,paso,trote,galope,schritt,trab,galopp',
  /** Part of a round, which says nothing of the ride's length. */
  leg: '(1st|2nd|3rd|first|second|third) barrel,barrel [123],splits?,xc,cross country,sj,stadium,jump ?off',
});
export const partNamed = (label: string): 'phase' | 'leg' | undefined => partWord(label);

const preferredWord = keywords({
  3: 'percent,percentage,porcentaje,prozent,test,prueba',
  // Only between equally sure headings: beside "Hours", "Total hours" is a running total.
  0.5: 'total,final,official,class',
});

/** Of columns that could hold one thing, the higher has it: "%" over "Score", "Test" over "Class". */
export function preferenceFor(label: string): number {
  return label.includes('%') ? 3 : Number(preferredWord(label) ?? 0);
}

export const statesSeconds = (label: string): boolean => statedUnit(label) === 'seconds';

/** Stated by a label such as "Date (dd/mm/yyyy)". */
export function statedOrder(label: string): DateOrder | undefined {
  if (/\bdd? mm?\b/.test(fold(label))) return 'dmy';
  return /(?<!y )\bmm? dd?\b/.test(fold(label)) ? 'mdy' : undefined;
}

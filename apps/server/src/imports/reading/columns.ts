import type { DateOrder } from '@railside/domain/imports';
import { UNIT_NAMES } from './durations.ts';
import { fold, vocabulary } from './words.ts';

const columnNamed = vocabulary({
  date: 'ride date,date of ride,date ridden,date time,day,when,start date,fecha,dia',
  horse: 'horse name,horses name,name of horse,pony,mount,caballo',
  type: 'ride type,type of ride,activity,activity type,session,session type,kind,tipo,actividad',
  title: 'name,ride,ride name,titulo',
  minutes:
    'min,mins,minutes ridden,duration min,duration mins,duration minutes,duration in minutes,minutos',
  hours: 'hrs,hours ridden,duration h,duration hrs,duration hours,horas',
  duration: 'length,ride time,time ridden,riding time,elapsed time,duracion,tiempo',
  time: '',
  feel: 'felt,feeling,how it felt,rating,sensacion',
  exercises: 'exercise,ejercicios',
  discipline: 'disciplina',
  result: 'score,resultado,puntuacion',
  penalty: 'penalties,penalty seconds,penalizacion',
  note: 'notes,comment,comments,remarks,description,details,nota,notas,comentarios,observaciones',
});

export type Column = NonNullable<ReturnType<typeof columnNamed>>;

export interface Header {
  /** Where the header stands among its sheet's rows. */
  index: number;
  labels: string[];
  /** Where each column stands. Only notes may have several. */
  places: Partial<Record<Column, number[]>>;
  ignored: string[];
  /** Stated by a label such as "Date (dd/mm/yyyy)". */
  dateOrder: DateOrder | undefined;
}

/** Title rows may push the header down this far. */
export const HEADER_SEARCH_ROWS = 100;

/** What a label's brackets may say of a length, as in "Ride time (hrs)" or "Length (km)". */
const lengthIn = vocabulary({
  hours: UNIT_NAMES.hours,
  minutes: UNIT_NAMES.minutes,
  duration: 'h mm,hh mm,h mm ss,hh mm ss,mm ss',
  unread: `seconds,${UNIT_NAMES.seconds},km,kms,mi,miles,millas`,
});

function columnOf(label: string): Column | undefined {
  const name = label.replace(/[([].*/s, '');
  const column = columnNamed(label) ?? columnNamed(name);
  if (column !== 'duration' && column !== 'time') return column;
  const stated = lengthIn(label.slice(name.length).replace(/\b(in|en)\b/i, '')) ?? column;
  return stated === 'unread' ? undefined : stated;
}

function statedOrder(label: string): DateOrder | undefined {
  if (/\bdd? mm?\b/.test(fold(label))) return 'dmy';
  return /(?<!y )\bmm? dd?\b/.test(fold(label)) ? 'mdy' : undefined;
}

function readHeader(labels: string[], index: number): Header {
  const header: Header = { index, labels, places: {}, ignored: [], dateOrder: undefined };
  // "Date" comes before "Day", which beside it is the weekday.
  const weekday = (label: string): boolean => /^(day|dia)$/.test(fold(label));
  const inTurn = [...labels.entries()].sort(
    ([, a], [, b]) => Number(weekday(a)) - Number(weekday(b)),
  );
  for (const [place, label] of inTurn) {
    const column = columnOf(label);
    if (column && (column === 'note' || !header.places[column])) {
      (header.places[column] ??= []).push(place);
      if (column === 'date') header.dateOrder = statedOrder(label);
    } else if (label) header.ignored.push(label);
  }
  return header;
}

export const knownColumns = (header: Header): number => Object.keys(header.places).length;

/** The row that names a date column and the most other columns. */
export function findHeader(rows: string[][]): Header | undefined {
  return rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map(readHeader)
    .filter(({ places }) => places.date)
    .sort((a, b) => knownColumns(b) - knownColumns(a))[0];
}

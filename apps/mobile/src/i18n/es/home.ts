import type { home as english } from '../en/home';

export const home: typeof english = {
  uploadRide: 'Subir monta',
  logRide: 'Anotar',
  firstHorse: 'Añade tu primer caballo',
  firstHorseHint: 'Las montas, clases y análisis se reúnen en la página de cada caballo.',
  addHorse: 'Añadir un caballo',
  importRides: 'Importar un diario',
  latestRide: 'Última monta',
  findCoach: 'Buscar un profesional',
  findCoachHint: 'Pide el análisis de una monta o reserva una clase en vivo.',
  lessons: 'Clases',
  critiques: 'Análisis',
};

import type { timer as english } from '../en/timer';

export const timer: typeof english = {
  title: 'Tiempo de monta',
  open: 'Cronometrar una monta',
  hint: 'Sigue contando con el teléfono bloqueado.',
  planned: 'El plan de hoy',
  start: 'Empezar',
  pause: 'Pausa',
  resume: 'Seguir',
  stop: 'Terminar',
  paused: 'En pausa',
  started: 'Inicio: {{time}}',
  running: 'Monta en curso',
  notSaved: 'Monta cronometrada, sin guardar',
  leftTitle: '¿Sigues montando?',
  leftMessage: 'Si olvidaste pararlo, puedes escribir tú el tiempo.',
  leftReminder: 'El tiempo de monta lleva más de tres horas corriendo.',
  stillRiding: 'Sigo montando',
  enterTime: 'Escribir el tiempo',
  discard: 'Descartar',
  discardTitle: '¿Descartar este tiempo?',
  discardMessage: 'No se guardará ninguna monta.',
};

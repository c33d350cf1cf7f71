import type { plans as english } from '../en/plans';

export const plans: typeof english = {
  today: 'Hoy',
  calendar: 'Calendario',
  calendarHint: 'Planes, montas, clases y cuidados',
  add: 'Planear una monta',
  edit: 'Editar plan',
  save: 'Guardar plan',
  delete: 'Eliminar plan',
  deleteTitle: '¿Eliminar este plan?',
  alsoOn: 'También estos días',
  focus: 'Qué trabajar',
  planned: 'Planeado',
  rode: 'Montado',
  nothingPlanned: 'No hay nada planeado este día.',
  marks: { plan: 'Plan', ride: 'Monta', lesson: 'Clase', care: 'Cuidado' },
};

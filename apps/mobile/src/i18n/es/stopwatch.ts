import type { stopwatch as english } from '../en/stopwatch';

export const stopwatch: typeof english = {
  title: 'Cronómetro',
  splits: 'Parciales',
  start: 'Salida',
  finish: 'Meta',
  barrel: 'Barril {{number}}',
  fence: 'Salto {{number}}',
  point: 'Marca {{number}}',
  markStart: 'Marcar la salida',
  markNext: 'Marcar este fotograma',
  remove: 'Quitar marca: {{mark}}',
  hint: 'Avanza hasta el fotograma exacto y marca la salida, cada barril o salto, y la meta.',
  leg: 'tramo {{time}}',
  accuracy: 'A {{fps}} fotogramas por segundo, cada parcial tiene un margen de {{error}}.',
  firstRun: 'Primer video',
  to: 'A {{mark}}',
  legCompared: '{{to}}: {{first}} frente a {{second}}',
  unlike:
    'Las pasadas empiezan a la vez. Pon las mismas marcas en ambas para ver dónde se perdió tiempo.',
};

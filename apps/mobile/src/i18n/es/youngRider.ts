import type { youngRider as english } from '../en/youngRider';

export const youngRider: typeof english = {
  title: 'Jinete menor de 18',
  none: '¿Es esta cuenta para tu hijo o hija? Indica aquí su nombre.',
  explain:
    'Sus entrenadores verán que es menor de 18. Todos los mensajes te llegan a ti. Una clase solo se graba si lo autorizas cada vez, así que se desactivan las repeticiones que ya hayas pedido.',
  name: 'Su nombre',
  nameHint: 'Basta con el nombre de pila.',
  remove: 'Ningún menor monta con esta cuenta',
  pill: '{{name}}, menor de 18',
  notice: 'Monta {{name}}, que es menor de 18',
  heldBy: '{{parent}} es su madre, padre o tutor, y recibe todos los mensajes.',
  thread: '{{name}} es menor de 18. Escribes a su madre, padre o tutor.',
  replay: {
    label: 'Autorizo que se grabe a {{name}}',
    hint: 'Es tu permiso como madre, padre o tutor, solo para esta clase. La repetición es tuya, y el entrenador puede verla durante 14 días.',
    eachTime: 'Para tener una repetición de {{name}}, autorízala en la página de cada clase.',
  },
};

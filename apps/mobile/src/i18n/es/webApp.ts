import type { webApp as english } from '../en/webApp';

export const webApp: typeof english = {
  install: {
    title: 'Instalar Railside',
    reason: 'Se abre desde tu pantalla de inicio, también sin señal.',
    shareMenu:
      'Toca Compartir y luego Añadir a pantalla de inicio. Se abrirá como una app, también sin señal.',
  },
  update: { ready: 'Hay una versión nueva.', action: 'Actualizar' },
  secondPerson: 'Demo: ser otra persona en esta pestaña',
};

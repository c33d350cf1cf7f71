import type { recording as english } from '../en/recording';

export const recording: typeof english = {
  ask: {
    label: 'Grabar una repetición',
    hint: 'Tu imagen y las dos voces, para que la guardes o la borres. Tu entrenador puede verla durante 14 días.',
    unallowed: 'Tu entrenador no permite repeticiones por ahora.',
  },
  outlook: {
    expected:
      'Tendrás repetición si tu entrenador da la clase desde un navegador. Cualquiera de los dos puede detenerla.',
    not_allowed: 'No habrá repetición: tu entrenador no las permite por ahora.',
    coach_stopped: 'No habrá repetición: tu entrenador la desactivó para esta clase.',
    no_recorder:
      'No cuentes con la repetición. Tu entrenador necesita un navegador que pueda grabar, y la última vez usó otra cosa.',
    no_room:
      'Puede que la repetición no quepa en tu almacenamiento. Elimina montas con video para hacer sitio.',
  },
  settings: {
    title: 'Repeticiones',
    label: 'Permitir repeticiones',
    hint: 'Cuando un jinete lo pide, se graban su imagen y las dos voces. La repetición es suya, y tú puedes verla durante 14 días. Cualquiera de los dos puede detenerla.',
    needsBrowser:
      'La grabación se hace en tu navegador, así que da la clase desde una computadora. La app del teléfono no puede grabar.',
  },
  coach: {
    label: 'Grabar esta clase',
    asked: '{{name}} pidió una repetición.',
    notAllowed: '{{name}} pidió una repetición, y tú no las permites.',
    cannot:
      'Este dispositivo no puede grabar. Entra desde un navegador actualizado en una computadora.',
    sending:
      'Falta enviar {{length}} de la repetición. Si cierras esta pestaña, esperará hasta que vuelvas a abrir Railside aquí.',
  },
  room: {
    recording: 'Grabando',
    ready: 'Repetición activada',
    unable: {
      rider: 'Sin repetición: el dispositivo de tu entrenador no puede grabar',
      provider: 'Sin repetición: este dispositivo no puede grabar',
    },
    stoppedByMe: 'Sin grabar',
    stoppedByOther: {
      rider: 'Tu entrenador detuvo la grabación',
      provider: 'El jinete detuvo la grabación',
    },
    stop: 'Detener',
    stopLabel: 'Detener la grabación',
    again: 'Grabar',
    againLabel: 'Volver a grabar',
  },
  voiceOnly: 'Solo voz',
  errors: {
    no_replay: 'Esta clase no tiene repetición.',
  },
};

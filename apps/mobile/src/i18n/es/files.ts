import type { files as english } from '../en/files';

export const files: typeof english = {
  attachments: 'Adjuntos',
  papers: 'Documentos',
  careHint: 'Un Coggins, una factura o la foto de una herida. Los entrenadores nunca los ven.',
  rideHint: 'La hoja de puntuación o una foto de los resultados. Los entrenadores nunca los ven.',
  formats: { photo: 'Foto', pdf: 'PDF' },
  nameExample: 'Coggins',
  renameOrDelete: 'Renombrar o eliminar {{name}}',
  deleteQuestion: '¿Eliminar este adjunto de todos tus dispositivos?',
  goToo_one: 'También se elimina su adjunto.',
  goToo_other: 'También se eliminan sus {{count}} adjuntos.',
  state: {
    kept: 'Se abre sin señal',
    fetching: 'Descargando…',
    needsSignal: 'Aún no está en este dispositivo. Se descargará cuando tengas señal.',
    notArrived: 'Aún no está en el servidor. Abre Railside en el dispositivo donde lo añadiste.',
    refused: 'Solo está en este dispositivo. {{reason}}',
  },
  pick: {
    camera: 'Cámara',
    library: 'Fotos',
    files: 'Archivos',
    any: 'Adjuntar una foto o un PDF',
    deniedReason: 'Sin este permiso, aún puedes adjuntar una foto o un PDF desde Archivos.',
  },
  archive: {
    title: 'Descargar mis datos',
    beforeDeleting: 'Guarda antes una copia y espera a que termine de descargarse.',
    rider:
      'Un archivo ZIP con tu diario, videos, clases grabadas, fotos y adjuntos, tus análisis y notas de clase, tus mensajes y tu historial de créditos. Los registros se abren en cualquier hoja de cálculo.',
    provider:
      'Un archivo ZIP con tu perfil, los resúmenes de tus análisis y clases, tus notas sobre alumnos, tus mensajes y tus ganancias. Los registros se abren en cualquier hoja de cálculo.',
    videos: 'Videos que incluir',
    all: 'Todos',
    none: 'Ninguno',
    download: 'Descargar (aprox. {{size}})',
    again: 'Descargar de nuevo',
    noRoom:
      'Este teléfono solo tiene {{free}} libres. Incluye menos videos o inicia sesión desde el navegador de una computadora.',
    mobileData:
      'Estás usando datos móviles. Si la descarga se corta, empieza de nuevo: es mejor usar wifi.',
    started: 'Búscalo en las descargas de tu navegador',
    startedHint: 'Si cierras sesión o eliminas tu cuenta, se detiene. Deja que termine primero.',
  },
  unsent: {
    title: 'Solo en este dispositivo: {{waiting}}',
    message: 'Lo que no se haya enviado no estará en la descarga.',
    changes_one: '{{count}} cambio',
    changes_other: '{{count}} cambios',
    files_one: '{{count}} video o archivo',
    files_other: '{{count}} videos o archivos',
    messages_one: '{{count}} mensaje',
    messages_other: '{{count}} mensajes',
    critiques_one: '{{count}} borrador de análisis',
    critiques_other: '{{count}} borradores de análisis',
  },
  errors: {
    archive_busy:
      'Ya hay dos descargas de tus datos en curso. Espera a que termine una o cancélala.',
    no_viewer:
      'Ninguna app de este teléfono abre este archivo. Instala un visor de PDF o de fotos.',
    not_a_document: 'Este archivo no es un PDF ni una foto. Usa un PDF, JPEG, PNG o WebP.',
    pdf_damaged: 'Este PDF está dañado o incompleto. Vuelve a descargarlo o escanearlo.',
  },
};

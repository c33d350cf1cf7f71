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
  errors: {
    no_viewer:
      'Ninguna app de este teléfono abre este archivo. Instala un visor de PDF o de fotos.',
    not_a_document: 'Este archivo no es un PDF ni una foto. Usa un PDF, JPEG, PNG o WebP.',
    pdf_damaged: 'Este PDF está dañado o incompleto. Vuelve a descargarlo o escanearlo.',
  },
};

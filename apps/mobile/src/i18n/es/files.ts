import type { files as english } from '../en/files';

export const files: typeof english = {
  pick: {
    camera: 'Cámara',
    library: 'Fotos',
    files: 'Archivos',
    any: 'Adjuntar una foto o un PDF',
    deniedReason: 'Sin este permiso, aún puedes adjuntar una foto o un PDF desde Archivos.',
  },
  errors: {
    not_a_document: 'Este archivo no es un PDF ni una foto. Usa un PDF, JPEG, PNG o WebP.',
    pdf_damaged: 'Este PDF está dañado o incompleto. Vuelve a descargarlo o escanearlo.',
  },
};

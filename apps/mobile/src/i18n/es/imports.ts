import type { imports as english } from '../en/imports';

export const imports: typeof english = {
  title: 'Importar y exportar',
  importTitle: 'Trae tu registro de montas',
  importHint:
    'Un archivo CSV o Excel con una columna Fecha y, si quieres, Caballo, Tipo, Minutos y Notas. Verás lo que añade antes de guardar nada.',
  choose: 'Elegir un archivo',
  chooseAnother: 'Elegir otro archivo',
  exportTitle: 'Llévate tus montas',
  exportHint:
    'Todas tus montas en un archivo CSV, para una hoja de cálculo o para volver a importarlas.',
  export: 'Exportar montas',
  partsHint:
    'Tus montas ocupan {{parts}} archivos, y cada uno se puede volver a importar. Guárdalos todos.',
  part: 'Parte {{number}}: de {{from}} a {{to}}',
  whichDate: '¿Qué fecha es {{value}}?',
  whichDateHint:
    'Tu respuesta vale para todas las fechas del archivo que admiten las dos lecturas.',
  orders: { dmy: 'Primero el día', mdy: 'Primero el mes' },
  newRides_one: 'monta nueva',
  newRides_other: 'montas nuevas',
  newHorses_one: 'Caballo nuevo: {{names}}',
  newHorses_other: 'Caballos nuevos: {{names}}',
  duplicates_one: '{{count}} monta ya está en tu diario',
  duplicates_other: '{{count}} montas ya están en tu diario',
  ignored: 'Columnas que no se importan: {{names}}',
  noted: 'Algunas celdas no encajan en ningún campo y van a la nota: {{names}}',
  sample: 'Las primeras',
  badRows_one: '{{count}} fila quedará fuera',
  badRows_other: '{{count}} filas quedarán fuera',
  badRowsHint: 'Corrige el archivo e impórtalo de nuevo cuando quieras: nada se añade dos veces.',
  row: 'Fila {{row}}',
  add_one: 'Añadir {{count}} monta',
  add_other: 'Añadir {{count}} montas',
  added_one: '{{count}} monta añadida',
  added_other: '{{count}} montas añadidas',
  problems: {
    no_date: 'Falta la fecha.',
    bad_date: '«{{value}}» no es una fecha.',
    no_year: '«{{value}}» no tiene año.',
    ambiguous_date: 'En «{{value}}» puede ir primero el día o el mes.',
    bad_duration: '«{{value}}» no es una duración de hasta 24 horas.',
    no_unit:
      'A «{{value}}» le falta la unidad. Escríbelo como 45 min, o llama a su columna Horas o Minutos.',
    long_horse_name: '«{{value}}» es demasiado largo para el nombre de un caballo.',
    long_note: 'La nota es demasiado larga.',
    extra_cells: '«{{value}}» queda más allá de la última columna.',
    open_quote: 'Hay unas comillas sin cerrar, que abarcan las filas siguientes.',
  },
  errors: {
    import_too_large: 'Un registro admite como máximo {{megabytes}} MB. Divide el archivo.',
    import_too_many_rows: 'Un registro admite como máximo {{rows}} filas. Divide el archivo.',
    import_too_much_text:
      'Las celdas de ese libro tienen más de {{megabytes}} MB de texto. Divide el archivo.',
    import_busy:
      'Tienes {{imports}} importaciones en curso. Inténtalo de nuevo cuando termine alguna.',
    import_too_heavy: 'Ese archivo tarda demasiado en leerse. Guarda solo el registro como CSV.',
    import_unreadable:
      'Ese archivo está dañado, protegido o es de otro tipo. Guárdalo como CSV o .xlsx.',
    import_no_header:
      'Ninguna columna se llama Fecha. Añade una fila de encabezados como: Fecha, Caballo, Tipo, Minutos, Notas.',
    import_open_quote: 'La fila {{row}} abre unas comillas (") que nunca se cierran.',
  },
};

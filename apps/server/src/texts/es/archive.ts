import type { archive as english } from '../en/archive.ts';

const SHEETS = `Los archivos .csv se abren en cualquier hoja de cálculo. Los que estarían vacíos no se incluyen.
Las horas son de {{zone}}. Un apóstrofo antes de =, +, - o @ evita que la hoja de cálculo ejecute ese texto.
Files.csv enumera los demás archivos y señala los que no estaban en el servidor.
`;

export const archive: typeof english = {
  readMe: 'Leeme',
  videos: {
    all: 'Esta descarga incluye todos tus videos.',
    none: 'Esta descarga no incluye videos. Vuelve a descargar tus datos para obtenerlos.',
    year: 'Esta descarga solo incluye tus videos de {{year}}.',
  },
  guide: {
    rider: `Tus datos de Railside

{{videos}}

Rides.csv: tu registro de montas. Railside puede volver a importarlo.
Horses, Care, Plans, Work on next, Bookmarks: caballos, cuidados, planes, tareas y marcadores.
Journal.json: todo el diario con todos sus campos, para otros programas.
Critiques, Lessons: los resúmenes y las tareas de tus análisis y clases.
Messages, Reviews, Credits, Orders, Profile: mensajes, reseñas, créditos, pedidos y perfil.
Videos, Lesson replays: videos y clases grabadas tal como se subieron; pueden indicar dónde se grabaron.
Attachments, Photos: los documentos y las fotos de tus caballos.
Critique voices: lo que dijeron tus entrenadores. Sus dibujos solo se ven en Railside.

"Railside ID" une cada fila o archivo con su monta o su cuidado.
${SHEETS}`,
    provider: `Tus datos de Railside

Profile, Weekly hours: tu perfil y tu horario semanal.
Critiques, Lessons: los resúmenes y las tareas de tus análisis y clases.
Notes on students, Messages, Reviews: notas sobre alumnos, mensajes y reseñas.
Credits, Payouts: lo que has ganado y cobrado.
Photos, Certificates: tu foto y tus certificados.

Los videos, las clases grabadas y las narraciones son de tus jinetes, así que no están aquí.
${SHEETS}`,
  },
};

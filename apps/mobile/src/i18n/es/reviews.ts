import type { reviews as english } from '../en/reviews';

export const reviews: typeof english = {
  title: 'Reseñas',
  yours: 'Tu reseña',
  theirs: 'La reseña del jinete',
  ask: '¿Qué tal fue?',
  rating: 'Puntuación',
  stars_one: '{{count}} estrella',
  stars_other: '{{count}} estrellas',
  pickStars: 'Elige de 1 a 5 estrellas.',
  text: '¿Qué deberían saber otros jinetes?',
  post: 'Publicar reseña',
  posted: 'Reseña publicada',
  editReview: 'Editar reseña',
  editableUntil: 'Puedes editarla hasta: {{date}}.',
  staysAfterRefund: 'El reembolso no elimina tu reseña. Sigue contando.',
  edited: 'editada',
  hidden: 'Un operador ha ocultado esta reseña.',
  kinds: { critique: 'Análisis', lesson: 'Clase en vivo' },
  report: 'Reportar la reseña de {{name}}',
  none: 'Aún no hay reseñas',
  noneHint: 'Solo pueden dejarla los jinetes que han recibido un análisis o una clase.',
  errors: {
    already_reviewed: 'Ya dejaste una reseña.',
    not_reviewable: 'Solo se puede reseñar un análisis entregado o una clase completada.',
    review_locked: 'Una reseña se puede editar durante 14 días.',
  },
};

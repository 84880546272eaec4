import type { Translation } from '../translation';

export const teaching: Translation['teaching'] = {
  title: 'Opciones de enseñanza',
  method: 'Método de enseñanza',
  methods: { standard: 'Normal', keepTrying: 'Sigue probando', showMe: 'Enséñame' },
  methodDescriptions: {
    standard: 'Una marca o una cruz, y la siguiente tarjeta.',
    keepTrying: 'La opción equivocada se atenúa y la tarjeta se queda. Solo puntúa la primera.',
    showMe: 'La respuesta se ilumina tras una espera. Nunca hay una cruz.',
  },
  needsFeedback: '«Sigue probando» y «Enséñame» necesitan corrección inmediata.',
  promptDelay: 'Espera antes de ayudar',
  promptDelayDescription: 'Las respuestas posteriores cuentan como «con ayuda».',
  cardContent: 'Cada tarjeta muestra',
  cardContents: {
    imageAndLabel: 'Imagen y palabra',
    image: 'Solo la imagen',
    label: 'Solo la palabra',
  },
  limitCards: 'Sesiones más cortas',
  limitCardsDescription: 'Usa solo algunas tarjetas, repartidas entre las categorías.',
  cardLimit: 'Tarjetas por sesión',
  shuffleTargets: 'Mezclar las posiciones',
  shuffleTargetsDescription: 'Para quien elige siempre el mismo lado.',
  stars: 'Estrellas de progreso',
  starsDescription: 'En lugar de «Tarjeta 3 de 6».',
};

import type { Translation } from '../translation';

export const player: Translation['player'] = {
  home: {
    greeting: '¡Hola!',
    greetingWithName: 'Hola, {{name}}',
    play: 'Jugar a {{title}}',
    emptyTitle: 'Aún no hay lecciones',
    unassignedMessage: 'Pide a un adulto que te asigne una lección.',
    emptyMessage: 'Añade un archivo de tu profe o pide a un adulto que cree una lección.',
  },
  exit: {
    open: 'Parar la lección',
    title: '¿Parar esta lección?',
    message: 'Se guardarán tus respuestas hasta ahora.',
    confirm: 'Parar',
    cancel: 'Seguir jugando',
  },
  closePreview: 'Cerrar la prueba',
  repeatSpeech: 'Oír otra vez',
  next: 'Siguiente',
  progress: 'Tarjeta {{position}} de {{total}}',
  retryProgress: 'Otra vez: {{position}} de {{total}}',
  question: '¿Dónde va?',
  instructions: 'Elige dónde va cada tarjeta.',
  messages: {
    correct: '¡Sí! {{card}} va en {{category}}',
    incorrect: 'Casi. {{card}} va en {{category}}',
    tryAgain: 'Casi. Prueba con otra',
    revealed: 'Mira: {{card}} va en {{category}}',
    placed: 'Colocada en {{category}}',
  },
  clipIntroductions: {
    correct: '¡Sí!',
    incorrect: 'Casi.',
    revealed: 'Mira.',
    placed: 'Colocada.',
  },
  saveFailure: {
    badge: 'Sin guardar',
    title: 'No se pudieron guardar estos resultados',
    retry: 'Volver a guardar',
  },
  summary: {
    headings: {
      perfect: '¡Perfecto!',
      high: '¡Muy bien!',
      partial: '¡Buen esfuerzo!',
      none: '¡Has terminado!',
    },
    headingsWithName: {
      perfect: '¡Perfecto, {{name}}!',
      high: '¡Muy bien, {{name}}!',
      partial: '¡Buen esfuerzo, {{name}}!',
      none: '¡Has terminado, {{name}}!',
    },
    fraction: '{{correct}}/{{total}}',
    percentage: '{{percentage}}%',
    scoreLabel: 'Aciertos: {{correct}} de {{total}}, {{percentage}}%',
    promptedCount_one: 'Has colocado {{count}} tarjeta con ayuda. ¡Así se aprende!',
    promptedCount_other: 'Has colocado {{count}} tarjetas con ayuda. ¡Así se aprende!',
    sections: { missed: 'Para practicar', prompted: 'Con ayuda' },
    destination: 'va en {{category}}',
    replay: 'Jugar otra vez',
    backToLessons: 'Volver a las lecciones',
    previewNote: 'Era una prueba, así que no se ha guardado nada.',
  },
  scanning: {
    paused: 'Acciona el pulsador para seguir',
    screenSwitchOn:
      'La pantalla es el pulsador. Mantén el candado 2 segundos para usar los botones.',
    screenSwitchOff:
      'Los botones vuelven a funcionar. Toca el candado para usar la pantalla como pulsador.',
    unlockScreen: 'Mantener para usar los botones',
    lockScreen: 'Usar la pantalla como pulsador',
  },
};

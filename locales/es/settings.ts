import type { Translation } from '../translation';

export const settings: Translation['settings'] = {
  sound: {
    title: 'Sonido',
    toggle: 'Sonido y voz',
    description: 'Lee las tarjetas y suena al responder',
    test: 'Probar la voz',
    testDescription:
      '¿No oyes nada? Revisa el volumen y que el dispositivo tenga una voz instalada.',
    testPhrase: '¡Hola! Así sonarán las tarjetas.',
  },
  textSize: {
    title: 'Tamaño del texto',
    footnote: 'Se suma al tamaño de texto de tu dispositivo, hasta el 200%.',
    previewLabel: 'Plátano',
    previewQuestion: '¿Dónde va?',
  },
  appearance: 'Aspecto',
  theme: { title: 'Tema', system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  language: { title: 'Idioma', system: 'Idioma del dispositivo' },
  reduceMotion: 'Reducir movimiento',
  reduceMotionDescription: 'Desactiva las animaciones',
  about: {
    title: 'Acerca de',
    version: 'Versión {{version}}',
    privacyTitle: 'Tus datos se quedan contigo',
    privacy:
      'Sin cuentas, seguimiento, anuncios ni compras, nunca. Las imágenes y los resultados solo salen de este dispositivo cuando tú los compartes.',
  },
};

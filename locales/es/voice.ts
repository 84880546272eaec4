import type { Translation } from '../translation';

export const voice: Translation['voice'] = {
  title: 'Tu voz',
  explanation: 'Las lecciones usan esta grabación en vez de la voz del dispositivo.',
  record: 'Grabar tu propia voz',
  recordName: 'Grabar el nombre con tu voz',
  recording: 'Grabando',
  wait: 'Un momento',
  speakNow: 'Habla ahora',
  secondsLeft_one: 'Queda {{count}} segundo',
  secondsLeft_other: 'Quedan {{count}} segundos',
  stop: 'Parar la grabación',
  play: 'Oír',
  redo: 'Repetir',
  remove: 'Quitar',
  added: 'Grabación añadida',
  removed: 'Grabación quitada',
  denied: 'Permite el acceso al micrófono en Ajustes para grabar tu voz',
  failed:
    'No se pudo grabar. Comprueba que hay un micrófono conectado y libre, e inténtalo de nuevo.',
  missing: 'Falta esta grabación. Elige Repetir para grabarla otra vez.',
};

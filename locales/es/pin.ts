import type { Translation } from '../translation';

export const pin: Translation['pin'] = {
  authorMode: 'Modo autor',
  enter: 'Introduce el PIN de autor',
  digitsEntered: 'Dígitos introducidos: {{count}} de 4',
  deleteDigit: 'Borrar el último dígito',
  wrong: 'Ese no es el PIN. Inténtalo de nuevo.',
  lockout: 'Demasiados intentos. Espera {{seconds}} s.',
  lockoutAnnouncement: 'Demasiados intentos. Espera 30 segundos e inténtalo de nuevo.',
  forgot: '¿Olvidaste el PIN?',
  sectionTitle: 'PIN de autor',
  sectionFootnote: 'Un PIN impide salir del modo estudiante y cambiar las lecciones.',
  set: 'Crear un PIN',
  change: 'Cambiar el PIN',
  remove: 'Quitar el PIN',
  choose: 'Elige un PIN de 4 dígitos',
  repeat: 'Repite el nuevo PIN',
  mismatch: 'Los PIN no coinciden. Empieza de nuevo.',
  saved: 'PIN guardado',
  confirmRemoval: 'Quitar',
  removeTitle: '¿Quitar el PIN?',
  removeMessage: 'Cualquiera que use este dispositivo podrá abrir el modo autor.',
  reset: {
    explanation:
      'Puedes quitar el PIN tras esperar 24 horas. Se conservan tus lecciones y resultados.',
    confirmationWord: 'QUITAR',
    confirmationLabel: 'Escribe {{word}} para confirmar',
    confirmationError: 'Escribe la palabra {{word}} para empezar la espera.',
    start: 'Empezar la espera de 24 horas',
    pendingTitle: 'Se ha pedido quitar el PIN',
    waiting:
      'Desde el {{time}} tendrás 24 horas para quitarlo con «¿Olvidaste el PIN?». Introducir el PIN correcto anula la petición.',
    available:
      'Hasta el {{time}} puedes quitarlo con «¿Olvidaste el PIN?». Introducir el PIN correcto anula la petición.',
    removeMessage: 'La espera ha terminado. Se conservan tus lecciones y resultados.',
    completedTitle: 'Se quitó el PIN',
    completed: 'Se quitó el {{time}}. Puedes crear otro en Ajustes.',
  },
};

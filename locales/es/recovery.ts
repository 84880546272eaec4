import type { Translation } from '../translation';

export const recovery: Translation['recovery'] = {
  retry: 'Reintentar',
  unreadable: {
    title: 'No se pudo abrir tu trabajo guardado',
    message:
      'No se ha eliminado nada. Para protegerlo, Cubby Sort no guardará nada hasta que se abra.',
    retryFailed:
      'Sigue sin abrirse. Comprueba que hay espacio libre, cierra Cubby Sort y ábrelo de nuevo.',
    openReadOnly: 'Seguir sin guardar',
  },
  readOnly: {
    title: 'El guardado está desactivado',
    message:
      'No se pudo abrir tu trabajo guardado y puede que falte una parte. No se guardarán cambios ni resultados.',
  },
  newerVersion: {
    title: 'Actualiza Cubby Sort para seguir',
    message:
      'Tu trabajo se guardó con una versión más reciente. No se ha cambiado nada y seguirá aquí cuando actualices.',
  },
  openElsewhere: {
    title: 'Cubby Sort está abierto en otra ventana',
    message:
      'Para proteger tu trabajo, funciona en una sola ventana a la vez. Antes de cambiar, guarda lo que estés editando allí.',
    takeOver: 'Usarlo aquí',
  },
  renderError: {
    title: 'Algo ha salido mal',
    message: 'No se pudo mostrar esta pantalla. Todo lo que guardaste está a salvo.',
    restart: 'Volver al inicio',
  },
  snapshotRestored: {
    title: 'Se ha recuperado tu trabajo',
    message:
      'Los datos de este dispositivo se perdieron o se dañaron, y Cubby Sort ha usado su copia automática. Revisa tus últimos cambios.',
  },
  collectionsReset: {
    title: 'Parte de tu trabajo estaba dañada',
    message:
      'Cubby Sort ha abierto el resto. Si tienes una copia de seguridad, elige «Importar un archivo» para recuperar lo que falta. Si usas un PIN, comprueba en Ajustes que sigue activado.',
  },
  deleteDamagedData: {
    title: '¿Eliminar el trabajo dañado?',
    message:
      'Al cerrar este aviso se elimina lo que no se pudo abrir, con sus imágenes y grabaciones. Después, solo podrás recuperarlo con una copia de seguridad.',
  },
  unreadableSessions: {
    title_one: 'No se pudo leer {{count}} sesión',
    title_other: 'No se pudieron leer {{count}} sesiones',
    message: 'Todos los demás resultados están ahí.',
  },
  undo: {
    action: 'Deshacer',
    region: 'Último cambio',
    announcement: '{{message}}. Deshacer está al final de la pantalla.',
    done: 'Deshecho',
  },
  errors: {
    writeFailed: 'No se pudo guardar. No se ha cambiado nada. Inténtalo de nuevo.',
    diskFull:
      'No se pudo guardar porque el dispositivo está lleno. Libera espacio e inténtalo de nuevo.',
    valueTooLarge:
      'No se pudo guardar porque tu biblioteca está llena. Elimina tarjetas o categorías que ya no uses e inténtalo de nuevo.',
    readFailed:
      'No se pudo abrir tu trabajo, así que por ahora no se puede guardar. Cierra Cubby Sort y ábrelo de nuevo.',
    newerVersion:
      'Tu trabajo se guardó con una versión más reciente de Cubby Sort. Actualiza para cambiarlo.',
    lockLost: 'No se pudo guardar porque Cubby Sort está abierto en otra ventana.',
  },
};

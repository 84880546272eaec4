import type { Translation } from '../translation';

export const batch: Translation['batch'] = {
  title: 'Añadir imágenes',
  progress: 'Preparando la imagen {{position}} de {{total}}',
  ready_one: '{{count}} imagen lista',
  ready_other: '{{count}} imágenes listas',
  checkLabels: 'Revisa los nombres',
  labelField: 'Nombre de la imagen {{position}}',
  remove: 'Quitar la imagen {{position}}',
  existingCard: 'Ya tienes esta tarjeta, así que se usará.',
  createAnyway: 'Crear otra tarjeta',
  addMore: 'Añadir más imágenes',
  takeAnother: 'Hacer otra foto',
  category: 'Ponerlas en una categoría (opcional)',
  categoryPlaceholder: 'Por ejemplo, Fruta',
  directories_one: 'Esta carpeta será una categoría',
  directories_other: 'Estas carpetas serán {{count}} categorías',
  otherImages: 'Otras imágenes',
  failed: 'No se pudo añadir {{fileNames}}',
  unnamedFile: 'una imagen',
  save_one: 'Guardar {{count}} tarjeta',
  save_other: 'Guardar {{count}} tarjetas',
  empty: {
    title: 'No hay imágenes que añadir',
    message: 'Elige todas las que quieras. Cada una será una tarjeta.',
    action: 'Elegir imágenes',
  },
};

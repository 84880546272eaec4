import type { Translation } from '../translation';

export const images: Translation['images'] = {
  add: 'Añadir imagen',
  change: 'Cambiar',
  crop: 'Recortar',
  rotate: 'Girar',
  remove: 'Quitar la imagen',
  ready: 'Imagen lista',
  sources: { photoLibrary: 'Fotos', camera: 'Cámara', files: 'Archivos' },
  photosDenied: 'Permite el acceso a las fotos en Ajustes para añadir imágenes',
  cameraDenied: 'Permite el acceso a la cámara en Ajustes para hacer fotos',
  pickerFailed: 'No ha funcionado. Inténtalo de nuevo o añade la imagen de otra forma.',
  failures: {
    unsupportedFormat:
      'Este archivo no es una imagen que Cubby Sort pueda abrir. Usa JPEG, PNG, HEIC, WebP o GIF.',
    tooLarge: 'Esta imagen ocupa más de {{megabytes}} MB. Elige una más pequeña.',
    tooManyPixels: 'Esta imagen tiene más de {{megapixels}} megapíxeles. Elige una más pequeña.',
    unreadable: 'No se pudo leer esta imagen. Prueba a añadirla otra vez.',
  },
  cropTitle: 'Recortar imagen',
  cropEdges: {
    top: 'Por arriba',
    bottom: 'Por abajo',
    left: 'Por la izquierda',
    right: 'Por la derecha',
  },
  cropPercent: '{{percent}}%',
};

import type { Translation } from '../translation';

export const navigation: Translation['navigation'] = {
  sections: 'Secciones',
  lessons: 'Lecciones',
  categories: 'Categorías',
  cards: 'Tarjetas',
  results: 'Resultados',
  share: 'Compartir',
  settings: 'Ajustes',
  studentMode: 'Modo estudiante',
  add: 'Añadir',
  addLesson: 'Añadir una lección',
  addCategory: 'Añadir una categoría',
  addCard: 'Añadir una tarjeta',
  notFound: {
    pageTitle: 'No encontrado',
    title: 'No lo encontramos',
    message: 'Puede que se haya eliminado o que el enlace esté mal.',
    goHome: 'Ir a las lecciones',
  },
};

import type { Translation } from '../translation';

export const help: Translation['help'] = {
  title: 'Ayuda',
  description: 'Crear, enviar y recibir lecciones, y más',
  topics: {
    making: {
      question: '¿Cómo creo una lección?',
      answer:
        'En Lecciones, empieza una lección y elige «Nueva categoría». Ponle nombre, elige «Añadir imágenes» y selecciónalas todas a la vez. Guarda y haz lo mismo con otra categoría. Guarda la lección y pasa al modo estudiante para jugar.',
    },
    drafts: {
      question: '¿Por qué no aparece una lección?',
      answer:
        'Una lección es un borrador mientras una categoría esté vacía o una tarjeta esté en dos de sus categorías. Ábrela para ver qué falta. Si hay varios estudiantes, revisa también sus lecciones asignadas en Ajustes.',
    },
    sending: {
      question: '¿Cómo envío una lección?',
      answer:
        'Abre Compartir y elige «Exportar lecciones». Obtendrás un archivo con sus imágenes, que puedes enviar por correo o chat, o guardar en tu nube. Nunca incluye estudiantes, resultados ni tu PIN, así que cada familia configura el pulsador y los demás ajustes de acceso en su propio dispositivo.',
    },
    receiving: {
      question: '¿Cómo abro un archivo que me han enviado?',
      answer:
        'Toca el archivo en tu correo o chat, o guárdalo y elige «Importar un archivo» («Añadir lecciones» en el modo estudiante). Después de practicar, «Enviar resultados» crea un archivo para el docente, que lo abre igual.',
    },
    switches: {
      question: '¿Cómo se juega con un pulsador?',
      answer:
        'Conecta el pulsador como si fuera un teclado. En Ajustes, abre «Ajustes de acceso» y elige uno o dos pulsadores. Si no tienes ninguno, la pantalla entera puede serlo. Elige «Probar» para ajustar la velocidad.',
    },
    backups: {
      question: '¿Cómo protejo mi trabajo?',
      answer:
        'Todo está solo en este dispositivo. De vez en cuando, abre Compartir, elige «Copia de seguridad» y guarda el archivo en otro sitio. En un dispositivo nuevo, «Importar un archivo» lo recupera todo menos el PIN.',
    },
  },
};

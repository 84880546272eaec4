import { defineScreens } from '../support/defineScreens';

// The screens whose fixed bars have the least width for longer words.
defineScreens([
  { name: 'spanish-cards', url: '/cards', states: ['spanish'] },
  { name: 'spanish-lesson-editor', url: '/lesson/colors', states: ['spanish'] },
  { name: 'spanish-student-home', url: '/student', states: ['spanish', 'studentMode'] },
]);

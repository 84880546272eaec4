import { defineScreens } from '../support/defineScreens';
import { pressButton } from '../support/pageActions';

defineScreens([
  { name: 'categories', url: '/categories' },
  { name: 'categories-empty', url: '/categories', states: ['empty'] },
  { name: 'category-editor', url: '/category/fruit' },
  { name: 'category-editor-new', url: '/category/new' },
  {
    name: 'category-choose-cards',
    url: '/category/fruit',
    runSteps: (page) => pressButton(page, 'Choose cards'),
  },
  {
    name: 'category-card-menu',
    url: '/category/fruit',
    runSteps: (page) => pressButton(page, 'Banana'),
  },
  {
    name: 'category-delete-blocked',
    url: '/category/fruit',
    runSteps: (page) => pressButton(page, 'Delete category'),
  },
]);

import { defineScreens } from '../support/defineScreens';
import { pressInOrder } from '../support/pageActions';

defineScreens([
  { name: 'categories', url: '/categories' },
  { name: 'categories-empty', url: '/categories', states: ['empty'] },
  { name: 'category-editor', url: '/category/fruit' },
  { name: 'category-editor-new', url: '/category/new' },
  {
    name: 'category-choose-cards',
    url: '/category/fruit',
    runSteps: pressInOrder('Choose cards'),
  },
  {
    name: 'category-card-menu',
    url: '/category/fruit',
    runSteps: pressInOrder('Banana'),
  },
  {
    name: 'category-delete-blocked',
    url: '/category/fruit',
    runSteps: pressInOrder('Delete category'),
  },
  { name: 'category-menu', url: '/categories', runSteps: pressInOrder('More options for Clothes') },
  {
    name: 'category-image-menu',
    url: '/category/fruit',
    runSteps: pressInOrder('Category picture'),
  },
  { name: 'categories-long-content', url: '/categories', states: ['longContent'] },
  {
    name: 'category-duplicate-name',
    url: '/category/new',
    runSteps: (page) => page.getByRole('textbox').fill('Fruit'),
  },
  {
    name: 'category-image-rotating',
    url: '/category/fruit',
    states: ['stalledImages'],
    runSteps: pressInOrder('Category picture', 'Rotate'),
    expectedText: 'Loading',
  },
  {
    name: 'category-delete',
    url: '/category/road',
    // Without its lessons, the category can be deleted.
    states: ['corruptData'],
    runSteps: pressInOrder('Delete category'),
  },
  {
    name: 'categories-no-matches',
    url: '/category/new',
    // The search field appears with the thirteenth category.
    async runSteps(page) {
      await page.getByRole('textbox').fill('Shapes');
      await pressInOrder('Save', 'Categories')(page);
      await page.getByLabel('Search categories').fill('xylophone');
    },
  },
]);

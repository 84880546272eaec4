import { defineScreens } from '../support/defineScreens';
import { pressButton } from '../support/pageActions';

defineScreens([{ name: 'help', url: '/settings', runSteps: (page) => pressButton(page, /^Help/) }]);

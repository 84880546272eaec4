export { AuthorNavigator as default } from '@/components/navigation/AuthorNavigator';

/** Keeps the tabs under a screen that was opened by its URL, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

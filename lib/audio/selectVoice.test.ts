import { selectVoice } from './selectVoice';

const VOICES = ['fr-FR', 'en-US', 'en-GB'].map((language) => ({
  id: language,
  name: '',
  language,
}));

it.each([
  ['the chosen voice', { language: 'en-GB', voiceId: 'en-US' }, 'en-US'],
  [
    'the exact tag when the chosen voice is missing',
    { language: 'en-GB', voiceId: 'missing' },
    'en-GB',
  ],
  [
    'the exact tag over a chosen voice of another language',
    { language: 'en-GB', voiceId: 'fr-FR' },
    'en-GB',
  ],
  ['another region of the language', { language: 'en-AU' }, 'en-US'],
  ['the first voice when none has the language', { language: 'es' }, 'fr-FR'],
])('selects %s', (_description, options, expectedId) => {
  expect(selectVoice(VOICES, options).id).toBe(expectedId);
});

it('selects nothing when no voice is installed', () => {
  expect(selectVoice([], { language: 'en-GB' })).toBeUndefined();
});

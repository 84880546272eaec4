import { createCard, createCategory, createLesson } from '@/test/records';

import { buildLessonHtml } from './buildLessonHtml';

function buildHtml(labels, imageUris = new Map()) {
  const cards = labels.map((label) => createCard({ label }));
  const lesson = { ...createLesson(), categories: [{ ...createCategory(), cards }] };
  return buildLessonHtml(lesson, { imageUris, paperSize: 'a4', language: 'en' });
}

it('escapes markup in a label', () => {
  expect(buildHtml(['<b>A&B</b>'])).toContain('&lt;b&gt;A&amp;B&lt;/b&gt;');
});

it.each(['تفاحة', 'תפוח 2', 'りんご', 'सेब', '🍌'])(
  'prints %s as text with its own direction',
  (label) => {
    expect(buildHtml([label])).toMatch(new RegExp(`<p dir="auto"[^>]*>${label}</p>`));
  },
);

it('starts a second card page at the thirteenth card', () => {
  expect(buildHtml([...'abcdefghijklm']).match(/class="cards"/g)).toHaveLength(2);
});

it('inlines a stored image', () => {
  const imageUris = new Map([[createCard().imageHash, 'data:image/jpeg;base64,AAAA']]);

  expect(buildHtml(['Banana'], imageUris)).toContain('src="data:image/jpeg;base64,AAAA"');
});

import { expect, test } from './support/fixtures';
import { pressButton } from './support/pageActions';

test.afterEach(({ context }) => context.clearPermissions());

test('records a voice clip as a WAV file that plays to its end', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function recordPlayback() {
      this.addEventListener('ended', () => (window.playedUrl = this.src));
      return play.call(this);
    };
  });
  await page.goto('/card/new');

  await pressButton(page, 'Record your own voice');
  await expect(page.getByText(/1[0-4] seconds left/)).toBeVisible();
  await pressButton(page, 'Stop recording');
  await pressButton(page, 'Play');

  await page.waitForFunction(() => window.playedUrl);
  const clip = await page.evaluate(async () => (await fetch(window.playedUrl)).text());
  expect(clip.slice(0, 16)).toMatch(/^RIFF.+WAVE/s);
});

test('explains a denied microphone', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/card/new');

  await pressButton(page, 'Record your own voice');

  await expect(page.locator('#root').getByText('Allow microphone access')).toBeVisible();
});

test("speaks with an on-device voice when the browser's default is online", async ({ page }) => {
  await page.addInitScript(() => {
    window.SpeechSynthesisUtterance = class {};
    speechSynthesis.getVoices = () => [
      { voiceURI: 'online', name: 'Online', lang: 'en-GB', localService: false, default: true },
      { voiceURI: 'local', name: 'Local', lang: 'en-US', localService: true, default: false },
    ];
    speechSynthesis.speak = ({ text, voice }) => (window.utterance = [text, voice?.name]);
  });
  await page.goto('/card/new');

  await page.getByRole('textbox').first().fill('Banana');
  await pressButton(page, 'Hear how it sounds');

  await expect.poll(() => page.evaluate(() => window.utterance)).toEqual(['Banana', 'Local']);
});

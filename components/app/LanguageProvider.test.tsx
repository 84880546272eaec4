import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/createFakeServices';
import { createSession } from '@/test/records';
import { renderApp, restartApp } from '@/test/renderApp';
import { pressButton, pressControl } from '@/test/userActions';

it('follows the language of the device', async () => {
  const services = createFakeServices();
  services.device.languageTags = ['es-MX'];

  await renderApp({ services });

  expect(screen.getByText('Aún no hay lecciones')).toBeOnTheScreen();
});

it('keeps the language chosen in Settings after a restart', async () => {
  const { services } = await renderApp({ url: '/settings' });

  await pressButton(/^Language/);
  await pressControl('radio', 'Español');
  await restartApp(services);

  expect(screen.getByText('Aún no hay lecciones')).toBeOnTheScreen();
});

it('speaks in the chosen language', async () => {
  const { services } = await renderApp({ url: '/settings', settings: { language: 'es' } });
  const speakText = jest.spyOn(services.speech, 'speakText');

  await pressButton(/^Probar la voz/);

  expect(speakText).toHaveBeenCalledWith('¡Hola! Así sonarán las tarjetas.', { language: 'es-ES' });
});

it('formats dates in the chosen language', async () => {
  const sessions = [createSession({ startedAt: '2020-03-15T12:00:00.000Z' })];

  await renderApp({ url: '/results', settings: { language: 'es' }, sessions });

  expect(await screen.findByText(/de marzo de 2020/)).toBeOnTheScreen();
});

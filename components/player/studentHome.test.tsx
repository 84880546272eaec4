import { act, fireEvent, screen } from '@testing-library/react-native';

import { answerCard } from '@/test/playLesson';
import { createLesson, createLibrary, createStudent } from '@/test/records';
import { advanceTime, renderApp } from '@/test/renderApp';
import { renderPlayer, renderStudentHome } from '@/test/renderStudentApp';
import { getButton, pressButton } from '@/test/userActions';

describe('Student Home', () => {
  const library = createLibrary();
  const lessons = [...library.lessons, createLesson({ id: 'other', title: 'Other' })];
  const data = { ...library, lessons, students: [createStudent({ assignedLessonIds: ['other'] })] };
  const settings = { mode: 'student' };

  it('shows only the lessons assigned to the student', async () => {
    await renderApp({ url: '/student', data, settings });

    expect(screen.getByRole('button', { name: /^Play / })).toHaveAccessibleName('Play Other');
  });

  it('says that a lesson must be assigned when the student has none', async () => {
    const students = [createStudent({ assignedLessonIds: [] })];

    await renderApp({ url: '/student', data: { ...data, students }, settings });

    expect(screen.getByText('Ask an adult to assign a lesson to you.')).toBeOnTheScreen();
  });

  it.each([
    ['an unassigned lesson', data],
    ['a draft', { ...library, cards: library.cards.slice(0, 3) }],
  ])('does not play %s by its URL', async (_, storedData) => {
    await renderApp({ url: '/play/lesson', data: storedData, settings });

    expect(screen.getByText("We can't find that")).toBeOnTheScreen();
  });

  it('starts one session for a double tap on a tile', async () => {
    const services = await renderStudentHome();
    const tile = getButton('Play Fruit or vehicle?');

    act(() => [tile, tile].forEach((element) => fireEvent.press(element)));
    await advanceTime(0);

    expect(services.device.wakeLockCount).toBe(1);
  });

  it('returns after a confirmed exit from a lesson', async () => {
    await renderPlayer();
    await answerCard();

    await pressButton('Stop the lesson');
    await pressButton('Stop');

    expect(screen.getByText('Hello, Sam')).toBeOnTheScreen();
  });
});

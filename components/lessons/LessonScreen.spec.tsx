import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { ContentBlock, Lesson, Profile } from '../../lib/api/generated';
import { createLessonHandlers } from '../../test/lessonFactories';
import { renderApp } from '../../test/renderApp';

function renderLesson(lesson: Partial<Lesson> = {}, profile: Partial<Profile> = {}) {
  return renderApp({
    route: '/lessons/1',
    profile,
    handlers: {
      ...createLessonHandlers(lesson),
      'GET /lessons/1/video': () => ({ data: { path: '/lesson-videos/token' } }),
    },
  });
}

function createSections(blocks: ContentBlock[]) {
  return [{ heading: 'Heading', icon: 'leaf', audience: [], blocks }];
}

it("shows only the member's region example", async () => {
  await renderLesson({}, { region: 'south_asia' });

  expect(await screen.findByText(/ example$/)).toHaveTextContent('South Asia example');
});

it("shows only the member's condition passage", async () => {
  await renderLesson({}, { condition: 'prediabetes' });

  expect(await screen.findByText(/ passage$/)).toHaveTextContent('Prediabetes passage');
});

it("shows figures in the member's unit", async () => {
  await renderLesson(
    { sections: createSections([{ text: 'Under <glucose 70>' }]) },
    { glucoseUnit: 'mmol' },
  );

  expect(await screen.findByText('Under 3.9 mmol/L')).toBeOnTheScreen();
});

it('replaces weight-loss text for a member with a keep-steady goal', async () => {
  const sections = createSections([
    { text: 'Goal: lose', audience: ['weight_loss'] },
    { text: 'Goal: steady', audience: ['keep_steady'] },
  ]);

  await renderLesson({ sections }, { maternityStatus: 'pregnant' });

  expect(await screen.findByText(/^Goal:/)).toHaveTextContent('Goal: steady');
});

it('lists the sources on request', async () => {
  await renderLesson();

  fireEvent.press(await screen.findByRole('button', { name: 'Sources' }));

  expect(screen.getByText('First source')).toBeOnTheScreen();
});

it.each(['/lessons/2', '/lessons/2/quiz'])(
  'shows the unlock date at %s while it is locked',
  async (route) => {
    await renderApp({ route, handlers: createLessonHandlers() });

    expect(await screen.findByText('Opens 19 January')).toBeOnTheScreen();
  },
);

it.each(['/lessons/17', '/lessons/abc'])('finds no lesson at %s', async (route) => {
  await renderApp({ route, handlers: createLessonHandlers() });

  expect(await screen.findByText('We could not find that lesson.')).toBeOnTheScreen();
});

describe('video', () => {
  it('is absent from a lesson without one', async () => {
    await renderLesson();
    await screen.findByText('Body text');

    expect(screen.queryByText(/video/i)).toBeNull();
  });

  it('plays from the signed link', async () => {
    await renderLesson({ videoId: 'video-1' });

    fireEvent.press(await screen.findByRole('button', { name: 'Watch the video' }));

    expect(await screen.findByTestId('video-view')).toHaveProp(
      'url',
      'http://localhost/lesson-videos/token',
    );
  });

  it('offers a retry after a playback error', async () => {
    await renderLesson({ videoId: 'video-1' });
    fireEvent.press(await screen.findByRole('button', { name: 'Watch the video' }));

    fireEvent(await screen.findByTestId('video-view'), 'error');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('is replaced by a notice offline', async () => {
    const { services } = await renderLesson({ videoId: 'video-1' });
    await screen.findByText('Body text');

    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByText(/The video needs a connection/)).toBeOnTheScreen();
  });
});

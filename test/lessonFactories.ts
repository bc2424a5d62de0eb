import type { Lesson, Tip } from '../lib/api/generated';
import { WEEKS, type LessonProgress } from '../lib/lessons/programme';

import type { FakeHandler } from './createFakeServer';

/** Has five questions, each with the options `Correct`, `Wrong` and `Also wrong`. */
export function createLesson(overrides: Partial<Lesson> = {}): Lesson {
  const week = overrides.week ?? 1;
  return {
    id: `lesson:${week}`,
    week,
    title: `Title ${week}`,
    summary: `Summary ${week}`,
    videoId: null,
    sections: [{ heading: 'Heading', icon: 'leaf', audience: [], blocks: [{ text: 'Body text' }] }],
    examples: {
      us: ['US example'],
      intl: ['International example'],
      south_asia: ['South Asia example'],
      singapore: ['Singapore example'],
    },
    conditions: {
      prediabetes: ['Prediabetes passage'],
      type2: ['Type 2 passage'],
      insulin_start: ['Insulin passage'],
    },
    action: { text: `Action ${week}`, button: 'Read about lows', link: 'guide-lows' },
    sources: ['First source'],
    quiz: [1, 2, 3, 4, 5].map((number) => ({
      prompt: `Prompt ${number}`,
      options: ['Wrong', 'Correct', 'Also wrong'],
      correctIndex: 1,
      explanation: `Explanation ${number}`,
    })),
    ...overrides,
  };
}

export function createTip(overrides: Partial<Tip> = {}): Tip {
  const day = overrides.day ?? 1;
  return {
    id: `tip:${day}:0`,
    day,
    text: `Tip ${day}`,
    kind: 'tip',
    condition: null,
    audience: [],
    link: null,
    ...overrides,
  };
}

/** A completed lesson by default. */
export function createProgress(overrides: Partial<LessonProgress> = {}): LessonProgress {
  const week = overrides.week ?? 1;
  return {
    id: `lesson:${week}`,
    week,
    quizScore: 4,
    questionCount: 5,
    status: 'completed',
    completedAt: '2027-01-05T02:00:00.000Z',
    ...overrides,
  };
}

/** Serves 16 lessons, with `firstLesson` laid over week 1. */
export function createLessonHandlers(
  firstLesson: Partial<Lesson> = {},
): Record<string, FakeHandler> {
  const lessons = WEEKS.map((week) => createLesson({ week, ...(week === 1 && firstLesson) }));
  return { 'GET /lessons': () => ({ data: { lessons } }) };
}

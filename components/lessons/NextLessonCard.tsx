import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { findNextWeek, WEEK_COUNT, type WeekState } from '../../lib/lessons/programme';
import { useQuizDraft } from '../../lib/lessons/quizDraft';
import { useLesson, useWeekStates } from '../../lib/lessons/useLessons';
import { useToday } from '../../lib/time/useClock';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';

import { describeQuizDraft, describeWeekStatus } from './lessonLabels';
import { WeekTile } from './LessonRow';

/** Needs no downloaded content: without it, the week's number stands in for the title. */
function NextLessonRow({ weekState }: { weekState: WeekState }): ReactElement {
  const { week, status } = weekState;
  const { lesson } = useLesson(week);
  const answerCount = useQuizDraft(lesson).answers.length;
  const today = useToday();
  const hasQuizDraft = lesson !== undefined && answerCount > 0;

  function openNextStep(): void {
    // Between lessons, the Lessons tab leads with this week's action.
    if (status === 'locked') router.navigate('/lessons');
    else router.push(hasQuizDraft ? `/lessons/${week}/quiz` : `/lessons/${week}`);
  }

  return (
    <ListItem
      leading={<WeekTile weekState={weekState} />}
      overline={`Next lesson · Week ${week}`}
      title={lesson?.title ?? `Lesson ${week} of ${WEEK_COUNT}`}
      subtitle={
        hasQuizDraft
          ? describeQuizDraft(answerCount, lesson.quiz.length)
          : describeWeekStatus(weekState, today)
      }
      onPress={openNextStep}
    />
  );
}

export function NextLessonCard(): ReactElement {
  const weekStates = useWeekStates();
  const next = findNextWeek(weekStates);
  return (
    <ListCard>
      {next ? (
        <NextLessonRow weekState={next} />
      ) : (
        <ListItem
          leading={<WeekTile weekState={weekStates[WEEK_COUNT - 1]} />}
          overline="Programme complete"
          title="Your 16 weeks"
          subtitle="See how far you have come"
          onPress={() => router.push('/lessons/summary')}
        />
      )}
    </ListCard>
  );
}

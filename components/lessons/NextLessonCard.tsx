import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { findNextWeek, WEEK_COUNT } from '../../lib/lessons/programme';
import { useLesson, useWeekStates } from '../../lib/lessons/useLessons';
import { useToday } from '../../lib/time/useClock';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';

import { describeWeekStatus } from './lessonLabels';
import { WeekTile } from './LessonRow';

/** Needs no downloaded content: without it, the week's number stands in for the title. */
export function NextLessonCard(): ReactElement {
  const weekStates = useWeekStates();
  const next = findNextWeek(weekStates);
  const { lesson } = useLesson(next?.week);
  const today = useToday();
  return (
    <ListCard>
      {next ? (
        <ListItem
          leading={<WeekTile weekState={next} />}
          overline={`Next lesson · Week ${next.week}`}
          title={lesson?.title ?? `Lesson ${next.week} of ${WEEK_COUNT}`}
          subtitle={describeWeekStatus(next, today)}
          onPress={() => router.push(`/lessons/${next.week}`)}
        />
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

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { estimateReadingMinutes } from '../../lib/lessons/personalize';
import {
  countCompletedWeeks,
  findNextWeek,
  WEEK_COUNT,
  type WeekState,
} from '../../lib/lessons/programme';
import { useQuizDraft } from '../../lib/lessons/quizDraft';
import { useLesson } from '../../lib/lessons/useLessons';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { opacities, radius, spacing } from '../../lib/theme/tokens';
import { useToday } from '../../lib/time/useClock';
import { ActionButton, type ButtonAction } from '../ui/ActionButton';
import { HeroCard } from '../ui/HeroCard';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

import { formatUnlockDate } from './lessonLabels';
import { openContentLink } from './openContentLink';

interface HeroContent {
  overline: string;
  title: string;
  message: string;
  action: ButtonAction;
}

export function WeekSegments({ weekStates }: { weekStates: WeekState[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="img"
      aria-label={`${countCompletedWeeks(weekStates)} of ${WEEK_COUNT} lessons completed`}
      gap="xxs"
    >
      {weekStates.map(({ week, status }) => (
        <View
          key={week}
          style={[
            styles.segment,
            { backgroundColor: colors.onBrand },
            status !== 'completed' && styles.incomplete,
          ]}
        />
      ))}
    </Row>
  );
}

/** Leads with an open lesson; between lessons, with the action of the last one. */
function useHeroContent(weekStates: WeekState[]): HeroContent | null {
  const today = useToday();
  const next = findNextWeek(weekStates);
  const { lesson } = useLesson(next?.status === 'locked' ? next.week - 1 : next?.week);
  const hasQuizDraft = useQuizDraft(lesson).answers.length > 0;
  if (!next) {
    return {
      overline: 'Programme complete',
      title: 'You finished all 16 weeks',
      message: 'Every lesson stays open, whenever you need it.',
      action: { label: 'See my 16 weeks', onPress: () => router.push('/lessons/summary') },
    };
  }
  if (!lesson) return null;
  if (next.status === 'locked') {
    return {
      overline: `Week ${next.week} opens ${formatUnlockDate(next.unlockDate, today)}`,
      title: 'Your action this week',
      message: lesson.action.text,
      action: { label: lesson.action.button, onPress: () => openContentLink(lesson.action.link) },
    };
  }
  return {
    overline: `Week ${next.week} of ${WEEK_COUNT} · ${estimateReadingMinutes(lesson)}\u00a0min`,
    title: lesson.title,
    message: lesson.summary,
    action: hasQuizDraft
      ? { label: 'Continue the quiz', onPress: () => router.push(`/lessons/${next.week}/quiz`) }
      : {
          label: next.progress ? 'Continue lesson' : 'Start lesson',
          onPress: () => router.push(`/lessons/${next.week}`),
        },
  };
}

export function ProgrammeHero({ weekStates }: { weekStates: WeekState[] }): ReactElement | null {
  const content = useHeroContent(weekStates);
  if (!content) return null;
  return (
    <HeroCard>
      <Stack gap="xs">
        <StyledText variant="overline" color="onBrand">
          {content.overline}
        </StyledText>
        <StyledText variant="title" role="heading" color="onBrand">
          {content.title}
        </StyledText>
        <StyledText color="onBrand">{content.message}</StyledText>
      </Stack>
      <WeekSegments weekStates={weekStates} />
      <ActionButton variant="inverse" {...content.action} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: spacing.xs, borderRadius: radius.full },
  incomplete: { opacity: 1 - opacities.pressed },
});

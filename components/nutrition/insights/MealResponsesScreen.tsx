import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useProfile } from '../../../lib/accounts/useAccount';
import { describeGlucoseChange, describeMainFood } from '../../../lib/nutrition/formatResponse';
import { MEAL_RESPONSE_DAY_COUNT, MIN_PAIR_COUNT } from '../../../lib/nutrition/mealResponse';
import { useMealResponses } from '../../../lib/nutrition/useMealResponses';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { ListCard } from '../../ui/ListCard';
import { ListItem } from '../../ui/ListItem';
import { Notice } from '../../ui/Notice';
import { PageContainer } from '../../ui/PageContainer';
import { ProgressBar } from '../../ui/ProgressBar';
import { SectionLabel } from '../../ui/SectionLabel';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { StyledText } from '../../ui/StyledText';
import { NumberedSteps } from '../NumberedSteps';

/** Keeps a small rise from filling its bar just because it is the member's largest. */
const MIN_BAR_SCALE_MGDL = 100;

const HOW_TO_STEPS = [
  'Check your glucose in the hour before a meal.',
  'Log what you eat, with the time you started.',
  'Check again 1\u00a0to\u00a03\u00a0hours after that time.',
];

function ResponseList(): ReactElement {
  const { glucoseUnit } = useProfile();
  const { responses, isLoading, hasError, retry } = useMealResponses();
  if (hasError) return <ErrorState message="We could not open your entries." onRetry={retry} />;
  if (isLoading) return <Skeleton />;
  if (responses.length === 0) {
    return (
      <>
        <EmptyState
          drawing="glucose"
          title="See what your meals do"
          message={`A food shows here once you have measured it ${MIN_PAIR_COUNT} times.`}
          action={{
            label: 'Log a meal',
            icon: 'add',
            onPress: () => router.push('/nutrition/log'),
          }}
        />
        <SectionLabel>How to measure</SectionLabel>
        <NumberedSteps steps={HOW_TO_STEPS} />
      </>
    );
  }
  const scaleMgdl = Math.max(responses[0].medianRiseMgdl, MIN_BAR_SCALE_MGDL);
  return (
    <>
      <SectionLabel>{`Last ${MEAL_RESPONSE_DAY_COUNT} days, largest rise first`}</SectionLabel>
      <ListCard>
        {responses.map(({ foodId, name, medianRiseMgdl, pairCount, mainFoodName }) => (
          <ListItem
            key={foodId}
            title={name}
            subtitle={
              <Stack gap="xs">
                <StyledText variant="caption">
                  Glucose {describeGlucoseChange(medianRiseMgdl, glucoseUnit)} · {pairCount}
                  &nbsp;meals
                </StyledText>
                <Stack aria-hidden>
                  <ProgressBar tone="food" label="Rise" progress={medianRiseMgdl / scaleMgdl} />
                </Stack>
                {mainFoodName && (
                  <StyledText variant="caption">{describeMainFood(mainFoodName)}</StyledText>
                )}
              </Stack>
            }
          />
        ))}
      </ListCard>
      <Notice
        icon="information-circle"
        message="This is what you measured, not a prediction. Portions, other foods, medicine and activity all play a part. Never use it to work out a dose."
      />
      <SectionLabel>{`Measure a food ${MIN_PAIR_COUNT} times to add it`}</SectionLabel>
      <NumberedSteps steps={HOW_TO_STEPS} />
    </>
  );
}

export function MealResponsesScreen(): ReactElement {
  return (
    <PageContainer title="Meals and my glucose">
      <ResponseList />
    </PageContainer>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QuizScreen } from '../../../../components/lessons/QuizScreen';

export default function QuizRoute(): ReactElement {
  const { week } = useLocalSearchParams<{ week: string }>();
  return <QuizScreen week={Number(week)} />;
}

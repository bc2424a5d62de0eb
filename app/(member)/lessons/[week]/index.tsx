import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LessonScreen } from '../../../../components/lessons/LessonScreen';

export default function LessonRoute(): ReactElement {
  const { week } = useLocalSearchParams<{ week: string }>();
  return <LessonScreen week={Number(week)} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GuideScreen } from '../../../components/lessons/GuideScreen';

export default function GuideRoute(): ReactElement {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  return <GuideScreen slug={slug} />;
}

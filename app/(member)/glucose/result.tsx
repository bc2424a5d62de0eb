import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GlucoseResultScreen } from '../../../components/glucose/GlucoseResultScreen';

export default function GlucoseResultRoute(): ReactElement {
  const { id, source } = useLocalSearchParams<{ id: string; source?: string }>();
  return <GlucoseResultScreen readingId={id} isJustSaved={source === 'form'} />;
}

import type { ReactElement } from 'react';

import { CoachScreen } from '../../../components/chat/CoachScreen';

export default function CoachRoute(): ReactElement {
  return <CoachScreen />;
}

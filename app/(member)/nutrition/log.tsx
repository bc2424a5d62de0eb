import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  LogFoodScreen,
  type LogFoodParameters,
} from '../../../components/nutrition/log/LogFoodScreen';

export default function LogFoodRoute(): ReactElement {
  return <LogFoodScreen {...useLocalSearchParams<LogFoodParameters>()} />;
}

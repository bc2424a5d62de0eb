import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { borderWidths } from '../../lib/theme/tokens';

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: borderWidths.thin, backgroundColor: colors.divider }} />;
}

import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../lib/theme/palettes';
import { spacing } from '../../lib/theme/tokens';

import { Divider } from './Divider';
import { SurfaceCard } from './SurfaceCard';

/** A card of rows with a divider between each pair. */
export function ListCard({ tone, children }: { tone?: Tone; children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <SurfaceCard tone={tone} gap="none" style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });

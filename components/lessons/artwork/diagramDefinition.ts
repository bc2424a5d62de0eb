import type { ReactElement } from 'react';

import type { Palette, Tone } from '../../../lib/theme/palettes';

interface DiagramMarker {
  tone: Tone;
  x: number;
  y: number;
}

export interface DiagramDefinition {
  /** One numbered marker for each legend entry, in the legend's order. */
  markers: DiagramMarker[];
  /** Draws in a 300 × 150 box. Shapes inherit a round 4-unit stroke and no fill. */
  renderShapes: (colors: Palette) => ReactElement;
}

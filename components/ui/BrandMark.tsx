import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { brandMark } from '../../lib/theme/brandMark';
import { palettes } from '../../lib/theme/palettes';
import { sizes } from '../../lib/theme/tokens';

/** Uses the light palette in every scheme, to match the launcher icon. */
export function BrandMark({ size = sizes.brandMark }: { size?: number }): ReactElement {
  const { brand, onBrand } = palettes.light;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={brandMark.cornerRadius} fill={brand} />
      <Path d={brandMark.dropPath} fill={onBrand} />
      <Path
        d={brandMark.veinPath}
        stroke={brand}
        strokeWidth={brandMark.veinWidth}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
}

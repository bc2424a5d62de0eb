import type { ReactElement } from 'react';

import type { Tone } from '../../lib/theme/palettes';

import { IconTile } from './IconTile';

const AVATAR_TONES: Tone[] = ['medication', 'weight', 'activity', 'food', 'brand'];

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** Initials on a tone derived from `name`, so a person keeps one colour on every screen. */
export function Avatar({ name, size }: { name: string; size?: 'md' | 'lg' }): ReactElement {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const initials = getInitials(name);
  return (
    <IconTile
      icon={initials ? undefined : 'person'}
      text={initials}
      tone={AVATAR_TONES[checksum % AVATAR_TONES.length]}
      size={size}
    />
  );
}

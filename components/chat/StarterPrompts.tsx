import type { ReactElement } from 'react';

import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { SectionLabel } from '../ui/SectionLabel';

const PROMPTS = [
  { icon: 'hand-left', tone: 'brand', text: 'Hello. Where should I start?' },
  { icon: 'restaurant', tone: 'food', text: 'What is a good breakfast for me?' },
  { icon: 'walk', tone: 'activity', text: 'How can I move more each day?' },
] as const;

/** First messages for a member who has not written yet. `onSelect` fills the draft. */
export function StarterPrompts({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  return (
    <>
      <SectionLabel>Ask anything, or start with</SectionLabel>
      <ListCard>
        {PROMPTS.map(({ icon, tone, text }) => (
          <ListItem
            key={text}
            icon={icon}
            tone={tone}
            title={text}
            onPress={() => onSelect(text)}
          />
        ))}
      </ListCard>
    </>
  );
}

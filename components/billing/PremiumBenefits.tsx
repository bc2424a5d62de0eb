import type { ReactElement } from 'react';

import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';

export function PremiumBenefits(): ReactElement {
  return (
    <ListCard>
      <ListItem icon="chatbubbles" title="Ask at any time" subtitle="Expect a reply within hours" />
      <ListItem
        icon="camera"
        tone="food"
        title="Send photos"
        subtitle="Show a meal or a food label"
      />
      <ListItem
        icon="flag"
        tone="activity"
        title="Goals that fit you"
        subtitle="Set by your coach from your logs"
      />
    </ListCard>
  );
}

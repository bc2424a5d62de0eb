import type { ReactElement } from 'react';

import legalText from '../../lib/settings/legalText.json';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

export function LegalSections({ sections }: { sections: typeof legalText.privacy }): ReactElement {
  return (
    <Stack gap="md">
      {sections.map(({ title, text }) => (
        <Stack key={title} gap="xxs">
          <StyledText isBold role="heading">
            {title}
          </StyledText>
          <StyledText color="textSecondary">{text}</StyledText>
        </Stack>
      ))}
    </Stack>
  );
}

export function PrivacyNotice(): ReactElement {
  return <LegalSections sections={legalText.privacy} />;
}

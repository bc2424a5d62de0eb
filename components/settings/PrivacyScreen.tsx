import type { ReactElement } from 'react';

import legalText from '../../lib/settings/legalText.json';
import { PageContainer } from '../ui/PageContainer';
import { SectionLabel } from '../ui/SectionLabel';
import { SurfaceCard } from '../ui/SurfaceCard';

import { LegalSections, PrivacyNotice } from './PrivacyNotice';

export function PrivacyScreen(): ReactElement {
  return (
    <PageContainer title="Privacy and credits">
      <SectionLabel>Privacy notice</SectionLabel>
      <SurfaceCard>
        <PrivacyNotice />
      </SurfaceCard>
      <SectionLabel>Credits</SectionLabel>
      <SurfaceCard>
        <LegalSections sections={legalText.credits} />
      </SurfaceCard>
    </PageContainer>
  );
}

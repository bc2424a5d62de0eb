import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Subscription } from '../../lib/api/generated';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { formatLocalDate } from '../../lib/time/formatTime';
import { getLocalDate } from '../../lib/time/timeZone';
import { useTimeZone } from '../../lib/time/useClock';
import { ActionButton } from '../ui/ActionButton';
import { Avatar } from '../ui/Avatar';
import { Celebration } from '../ui/Celebration';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { PageContainer } from '../ui/PageContainer';

import { PremiumBenefits } from './PremiumBenefits';
import { PremiumTerms } from './PremiumTerms';

interface PremiumStatusProps {
  subscription: Subscription;
  /** The member has upgraded on this screen just now. */
  isNew: boolean;
}

export function PremiumStatus({ subscription, isNew }: PremiumStatusProps): ReactElement {
  const { coach, currentPeriodEnd, providedBy } = subscription;
  const timeZone = useTimeZone();
  const { isNarrow } = useTheme();
  const endDate = currentPeriodEnd && getLocalDate(new Date(currentPeriodEnd), timeZone);
  return (
    <PageContainer
      title="Premium"
      footer={
        <ActionButton label="Message your coach" onPress={() => router.dismissTo('/coach')} />
      }
    >
      {isNew && (
        <Celebration icon="chatbubbles" title="Welcome to Premium" message="Your chat is open." />
      )}
      <ListCard>
        {coach ? (
          <ListItem
            overline="Your coach"
            title={coach.name}
            subtitle={coach.credentials}
            leading={!isNarrow && <Avatar name={coach.name} />}
          />
        ) : (
          <ListItem
            icon="hourglass"
            title="We are finding your coach"
            subtitle="You can write now. They will see every message."
          />
        )}
        {endDate && (
          <ListItem
            icon="calendar"
            tone="success"
            title={`Active until ${formatLocalDate(endDate, 'd MMMM yyyy')}`}
            subtitle={
              providedBy === 'store'
                ? 'Change or cancel it in your app store'
                : 'Provided by your clinic or employer'
            }
          />
        )}
      </ListCard>
      {!isNew && <PremiumBenefits />}
      <PremiumTerms />
    </PageContainer>
  );
}

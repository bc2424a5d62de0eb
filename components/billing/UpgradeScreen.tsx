import { useState, type ReactElement, type ReactNode } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { useUpgrade } from '../../lib/billing/useUpgrade';
import type { BillingPlan } from '../../lib/services/Billing';
import { useIsOnline } from '../../lib/services/ServicesContext';
import { ActionButton } from '../ui/ActionButton';
import { ErrorState } from '../ui/ErrorState';
import { HeroCard } from '../ui/HeroCard';
import { Notice } from '../ui/Notice';
import { OptionCards } from '../ui/OptionCards';
import { PageContainer } from '../ui/PageContainer';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

import { PremiumBenefits } from './PremiumBenefits';
import { PremiumStatus } from './PremiumStatus';
import { PremiumTerms } from './PremiumTerms';
import { UpgradeNotice } from './UpgradeNotice';

function createPlanOption(plan: BillingPlan): {
  value: string;
  label: string;
  description: string;
} {
  return {
    value: plan.id,
    label: `${plan.priceLabel} a ${plan.period}`,
    description: plan.monthlyPriceLabel
      ? `Works out at ${plan.monthlyPriceLabel} a month`
      : `Paid each ${plan.period}`,
  };
}

export function UpgradeScreen(): ReactElement {
  const { tier, email } = useProfile();
  const isOnline = useIsOnline();
  const upgrade = useUpgrade();
  const { offer, outcome, runningAction, hasPendingReceipt } = upgrade;
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const [wasPremium] = useState(tier === 'premium');

  if (offer?.subscription.tier === 'premium') {
    return <PremiumStatus subscription={offer.subscription} isNew={!wasPremium} />;
  }
  if (!offer && tier === 'premium') {
    return (
      <PageContainer title="Premium">
        {isOnline && !upgrade.hasLoadError ? (
          <Skeleton variant="list" count={3} />
        ) : (
          <ErrorState isOffline={!isOnline} onRetry={upgrade.reloadOffer} />
        )}
      </PageContainer>
    );
  }

  const plans = offer?.plans ?? [];
  const plan = plans.find(({ id }) => id === chosenPlanId) ?? plans.at(0);
  const isUnconfirmed = hasPendingReceipt && (!runningAction || runningAction === 'confirm');

  /** Returns the reason why the member cannot buy, if there is one. */
  function renderBlocker(): ReactNode {
    if (isUnconfirmed) {
      return (
        <Notice
          tone="warning"
          title="Your payment went through"
          message="We could not switch on Premium yet. We will keep trying, and you will not pay twice."
        />
      );
    }
    if (!isOnline) {
      return (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title="You are offline"
          message="Connect to the internet to upgrade."
        />
      );
    }
    if (!offer && !upgrade.hasLoadError) return <Skeleton variant="list" count={2} />;
    if (!offer) {
      const action = { label: 'Try again', onPress: upgrade.reloadOffer };
      return <Notice tone="danger" message="We could not load the plans." action={action} />;
    }
    if (!plan) {
      return (
        <Notice
          icon="business"
          title="Premium is not sold in the app"
          message={`Ask your clinic or employer to add it for ${email}. Your coach then appears in the Coach tab.`}
        />
      );
    }
    if (!offer.subscription.hasCoachCapacity) {
      return (
        <Notice
          tone="warning"
          icon="people"
          title="Our coaches are fully booked"
          message="We only take payment when a coach has room for you. Please check again in a few days."
        />
      );
    }
    return null;
  }

  const blocker = renderBlocker();
  const canRestore = plan !== undefined && isOnline;
  const outcomeNotice = canRestore && outcome && <UpgradeNotice outcome={outcome} />;
  const purchaseButton = plan && (!blocker || isUnconfirmed) && (
    <ActionButton
      label={isUnconfirmed ? 'Try again' : 'Continue to payment'}
      isLoading={runningAction === 'purchase' || runningAction === 'confirm'}
      isDisabled={runningAction === 'restore' || !isOnline}
      onPress={() => upgrade.purchasePlan(plan.id)}
    />
  );
  const footer = (outcomeNotice || purchaseButton) && (
    <>
      {outcomeNotice}
      {purchaseButton}
    </>
  );

  return (
    <PageContainer title="Premium" footer={footer}>
      <HeroCard>
        <Stack gap="xs">
          <StyledText variant="title" role="heading" color="onBrand">
            A coach in your corner
          </StyledText>
          <StyledText color="onBrand">
            One-to-one chat with a certified diabetes coach or nutritionist.
          </StyledText>
        </Stack>
      </HeroCard>
      {blocker ?? (
        <OptionCards
          isLabelHidden
          label="Choose a plan"
          options={plans.map(createPlanOption)}
          value={plan?.id}
          onChange={setChosenPlanId}
        />
      )}
      <PremiumBenefits />
      <PremiumTerms hasRenewal={Boolean(purchaseButton)} />
      {canRestore && (
        <ActionButton
          variant="text"
          label="Restore a purchase"
          isLoading={runningAction === 'restore'}
          isDisabled={runningAction !== undefined && runningAction !== 'restore'}
          onPress={upgrade.restorePurchase}
        />
      )}
    </PageContainer>
  );
}

import { useReducer, type ReactElement } from 'react';

import { ActionButton } from '../components/ui/ActionButton';
import { ListItem } from '../components/ui/ListItem';
import { OptionChips } from '../components/ui/OptionChips';
import { Row } from '../components/ui/Row';
import { SectionLabel } from '../components/ui/SectionLabel';
import { useToast } from '../components/ui/ToastHost';
import { ToggleRow } from '../components/ui/ToggleRow';
import { useSession } from '../lib/accounts/useSession';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../lib/time/localDate';

import accounts from './accounts.json';
import { receiveCode, runDailyCoaching, setServerClock } from './devApi';
import type { DevServices } from './DevServices';

const BILLING_RESULTS = ['success', 'cancelled', 'failure', 'unavailable'] as const;
const STEP_COUNTS = [1200, 4320, 9000];
const CLOCK_JUMPS_MS = {
  '+15 min': 15 * MINUTE_MS,
  '+2 h': 2 * HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

const DEVICE_TIME_ZONE = 'device';
const TIME_ZONE_OPTIONS = [
  { value: DEVICE_TIME_ZONE, label: 'Device' },
  { value: 'America/Los_Angeles', label: 'Los Angeles' },
  { value: 'America/New_York', label: 'New York' },
  { value: 'Europe/London', label: 'London' },
  { value: 'Asia/Kolkata', label: 'Kolkata' },
  { value: 'Asia/Singapore', label: 'Singapore' },
  { value: 'Australia/Sydney', label: 'Sydney' },
];

interface DevMenuContentProps {
  services: DevServices;
  onClose: () => void;
}

export function DevMenuContent({ services, onClose }: DevMenuContentProps): ReactElement {
  const { apiUrl, billing, clock, connectivity, fakeStepCounter } = services;
  const session = useSession();
  const showToast = useToast();
  const [, forceRender] = useReducer((count: number) => count + 1, 0);

  async function runAction(action: () => unknown): Promise<void> {
    try {
      await action();
    } catch (error) {
      showToast({ kind: 'error', message: String(error) });
    }
    forceRender();
  }

  async function signIn(email: string): Promise<void> {
    if (session.state.getState().account) await session.signOut();
    await session.signIn(email, await receiveCode(apiUrl, email, () => session.requestCode(email)));
    onClose();
  }

  async function setClockOffset(offsetMs: number): Promise<void> {
    await setServerClock(apiUrl, offsetMs);
    clock.setOffsetMs(offsetMs);
  }

  async function runCoaching(): Promise<void> {
    await runDailyCoaching(apiUrl);
    clock.emitChange();
    onClose();
  }

  function setSteps(stepCount: number): void {
    fakeStepCounter?.setPermissionStatus('granted');
    fakeStepCounter?.setStepCount(stepCount);
    clock.emitChange();
  }

  function renderButton(label: string, action: () => unknown): ReactElement {
    return (
      <ActionButton
        key={label}
        label={label}
        variant="secondary"
        isCompact
        onPress={() => void runAction(action)}
      />
    );
  }

  return (
    <>
      <SectionLabel>Sign in as</SectionLabel>
      {Object.values(accounts).map(({ email, description }) => (
        <ListItem
          key={email}
          title={email}
          subtitle={description}
          onPress={() => void runAction(() => signIn(email))}
        />
      ))}
      <ToggleRow
        title="Offline"
        value={!connectivity.isOnline()}
        onChange={(isOffline) => void runAction(() => connectivity.setOnline(!isOffline))}
      />
      <OptionChips
        label="Billing result"
        options={BILLING_RESULTS.map((value) => ({ value, label: value }))}
        value={billing.result}
        onChange={(result) => void runAction(() => Object.assign(billing, { result }))}
      />
      {fakeStepCounter && (
        <>
          <SectionLabel>Steps today</SectionLabel>
          <Row wraps gap="xs">
            {STEP_COUNTS.map((count) => renderButton(String(count), () => setSteps(count)))}
          </Row>
        </>
      )}
      <SectionLabel>{`Clock: ${clock.getNow().toLocaleString(undefined, { timeZone: clock.getTimeZone() })}`}</SectionLabel>
      <Row wraps gap="xs">
        {Object.entries(CLOCK_JUMPS_MS).map(([label, jumpMs]) =>
          renderButton(label, () => setClockOffset(clock.getOffsetMs() + jumpMs)),
        )}
        {renderButton('Reset', () => setClockOffset(0))}
      </Row>
      <OptionChips
        label="Time zone"
        options={TIME_ZONE_OPTIONS}
        value={clock.getTimeZoneOverride() ?? DEVICE_TIME_ZONE}
        onChange={(zone) =>
          void runAction(() => clock.setTimeZone(zone === DEVICE_TIME_ZONE ? undefined : zone))
        }
      />
      {renderButton('Run daily coaching', runCoaching)}
    </>
  );
}

import { useCallback, useEffect, useMemo } from 'react';

import { useAccount } from '../accounts/useAccount';
import { listMembers, type MemberRow } from '../api/generated';
import { useSocketEvent } from '../chat/useChat';
import { MINUTE_MS } from '../time/localDate';

import { createMemberLoader, type MemberView } from './createMemberLoader';
import { useRemoteData, type RemoteResult } from './useRemoteData';

/** A new reading raises no socket event, so the list polls for changed risks. */
const POLL_INTERVAL_MS = 2 * MINUTE_MS;

export function useMemberList(): RemoteResult<MemberRow[]> {
  const { api } = useAccount();
  const result = useRemoteData(
    useCallback(async () => (await listMembers({ client: api })).data.results, [api]),
  );
  const { reload } = result;
  useSocketEvent('members:changed', reload);
  useSocketEvent('connect', reload);
  useEffect(() => {
    const timer = setInterval(reload, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [reload]);
  return result;
}

/** The member's data lives only as long as the calling screen, or until the coach's access ends. */
export function useMemberView(memberId: string): RemoteResult<MemberView> {
  const coach = useAccount();
  const result = useRemoteData(
    useMemo(() => createMemberLoader(coach, memberId), [coach, memberId]),
  );
  const { reload } = result;
  const reloadIfChanged = useCallback(
    (payload: { memberId: string }) => {
      if (payload.memberId === memberId) void reload();
    },
    [memberId, reload],
  );
  useSocketEvent('members:changed', reloadIfChanged);
  useSocketEvent('connect', reload);
  return result;
}

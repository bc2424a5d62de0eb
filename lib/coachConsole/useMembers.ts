import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { useAccount } from '../accounts/useAccount';
import { listMembers, type MemberRow } from '../api/generated';
import { useChatSession } from '../chat/useChat';
import { MINUTE_MS } from '../time/localDate';

import { createMemberLoader, type MemberView } from './createMemberLoader';
import { useRemoteData, type RemoteResult } from './useRemoteData';

/** A new or deleted record raises no socket event, so the console also polls. */
const POLL_INTERVAL_MS = 2 * MINUTE_MS;

/** Reloads while the screen has focus. With `memberId`, events about other members are ignored. */
function useLiveData<Data>(loadData: () => Promise<Data>, memberId?: string): RemoteResult<Data> {
  const { socket } = useChatSession();
  const result = useRemoteData(loadData);
  const { reload } = result;
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(reload, POLL_INTERVAL_MS);
      const unsubscribeFunctions = [
        socket.subscribe('connect', reload),
        socket.subscribe<{ memberId: string }>('members:changed', (payload) => {
          if (!memberId || payload.memberId === memberId) void reload();
        }),
      ];
      return () => {
        clearInterval(timer);
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      };
    }, [socket, reload, memberId]),
  );
  return result;
}

export function useMemberList(): RemoteResult<MemberRow[]> {
  const { api } = useAccount();
  return useLiveData(
    useCallback(async () => (await listMembers({ client: api })).data.results, [api]),
  );
}

/** The member's data lives only as long as the calling screen, or until the coach's access ends. */
export function useMemberView(memberId: string): RemoteResult<MemberView> {
  const coach = useAccount();
  const loadMember = useMemo(() => createMemberLoader(coach, memberId), [coach, memberId]);
  return useLiveData(loadMember, memberId);
}

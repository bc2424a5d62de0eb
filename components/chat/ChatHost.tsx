import { useCallback, useEffect } from 'react';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import { redeemPendingReceipt } from '../../lib/billing/receipts';
import { useChatSession, useIsForeground, useSocketEvent } from '../../lib/chat/useChat';
import { useIsOnline } from '../../lib/services/ServicesContext';

/** Keeps the socket open while the app is in the foreground, and a member's thread up to date. */
export function ChatHost(): null {
  const account = useAccount();
  const { role } = useProfile();
  const { socket, getConversation, flushOverHttp } = useChatSession();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (role === 'member') return getConversation(account.userId).subscribeToThread();
  }, [role, getConversation, account]);

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    socket.open();
    return socket.close;
  }, [socket, isOnline, isForeground]);

  // A message sent just before the user leaves the app must not wait for their return.
  useEffect(() => {
    if (isOnline && !isForeground) void flushOverHttp();
  }, [flushOverHttp, isOnline, isForeground]);

  useSocketEvent('profile:changed', account.sync.syncNow);

  // The server closes a revoked session's socket, and the sync's 401 then ends the session here.
  const checkSession = useCallback(
    (reason: string) => {
      if (reason === 'io server disconnect') void account.sync.syncNow();
    },
    [account],
  );
  useSocketEvent('disconnect', checkSession);

  // A receipt that fails again stays stored, and the Upgrade screen reports it.
  const retryReceipt = useCallback(
    () => void redeemPendingReceipt(account).catch(() => undefined),
    [account],
  );
  useSocketEvent('connect', retryReceipt);

  return null;
}

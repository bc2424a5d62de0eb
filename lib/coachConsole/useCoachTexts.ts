import { useCallback } from 'react';

import { useAccount } from '../accounts/useAccount';
import {
  deleteNote,
  deleteSavedReply,
  listNotes,
  listSavedReplies,
  saveNote,
  saveReply,
  type CoachNote,
} from '../api/generated';
import { countMessageCharacters, MAX_MESSAGE_LENGTH } from '../chat/messageText';

import { useRemoteData, type RemoteResult } from './useRemoteData';

/** A private note or a saved reply. The server caps both lists below the size of one page. */
export type CoachText = CoachNote;

export interface CoachTexts extends RemoteResult<CoachText[]> {
  /** Creates or replaces. The caller chooses `id`, so a retry adds no duplicate. */
  saveText: (id: string, text: string) => Promise<unknown>;
  deleteText: (id: string) => Promise<unknown>;
}

export function validateCoachText(text: string): true | string {
  const excessCount = countMessageCharacters(text) - MAX_MESSAGE_LENGTH;
  if (excessCount > 0) return `That is a little long. Remove ${excessCount} of its characters.`;
  return text.trim() !== '' || 'Write something first.';
}

export function useNotes(memberId: string): CoachTexts {
  const { api: client } = useAccount();
  const loadNotes = useCallback(
    async () => (await listNotes({ client, path: { id: memberId } })).data.results,
    [client, memberId],
  );
  return {
    ...useRemoteData(loadNotes),
    saveText: (note, text) => saveNote({ client, path: { id: memberId, note }, body: { text } }),
    deleteText: (note) => deleteNote({ client, path: { id: memberId, note } }),
  };
}

export function useSavedReplies(): CoachTexts {
  const { api: client } = useAccount();
  const loadReplies = useCallback(
    async () => (await listSavedReplies({ client })).data.results,
    [client],
  );
  return {
    ...useRemoteData(loadReplies),
    saveText: (id, text) => saveReply({ client, path: { id }, body: { text } }),
    deleteText: (id) => deleteSavedReply({ client, path: { id } }),
  };
}

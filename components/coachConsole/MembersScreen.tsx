import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { MemberRow } from '../../lib/api/generated';
import { useChatSession } from '../../lib/chat/useChat';
import { filterMembers, searchMembers, type MemberFilter } from '../../lib/coachConsole/memberRows';
import { useMemberList } from '../../lib/coachConsole/useMembers';
import { useUnsentStatuses } from '../../lib/coachConsole/useUnsentStatuses';
import { useIsOnline } from '../../lib/services/ServicesContext';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { spacing } from '../../lib/theme/tokens';
import { useNow } from '../../lib/time/useClock';
import { formatCount } from '../../lib/vitals/formatVital';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { PageContainer } from '../ui/PageContainer';
import { pageStyles } from '../ui/pageStyles';
import { Stack } from '../ui/Stack';
import { useToast } from '../ui/ToastHost';

import { MemberCard } from './MemberCard';
import { MemberListControls } from './MemberListControls';
import { RemoteStatus } from './RemoteStatus';

const EMPTY_STATES = {
  waiting: { drawing: 'chat', title: 'All caught up', message: 'Nobody is waiting for a reply.' },
  at_risk: {
    drawing: 'heart',
    title: 'Nobody is flagged',
    message: 'No lows or very highs were logged this week, and nobody has gone quiet.',
  },
  new: {
    drawing: 'chat',
    title: 'Nobody to welcome',
    message: 'You have written to every member.',
  },
  all: {
    drawing: 'chat',
    title: 'No members yet',
    message: 'Members appear here as soon as they are assigned to you.',
  },
} as const;

export function MembersScreen(): ReactElement {
  const result = useMemberList();
  const unsentStatuses = useUnsentStatuses();
  const { pruneOutboxes } = useChatSession();
  const showToast = useToast();
  const listRef = useRef<FlatList<MemberRow>>(null);
  const isOnline = useIsOnline();
  const now = useNow();
  const { isNarrow } = useTheme();
  const [query, setQuery] = useState('');
  const [chosenFilter, setChosenFilter] = useState<MemberFilter>('waiting');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const members = result.data ?? [];
  const isSearching = query.trim() !== '';
  const filter = members.length === 0 ? 'all' : chosenFilter;
  const listMembers = (name: MemberFilter): MemberRow[] =>
    filterMembers(members, name, unsentStatuses);

  useEffect(() => {
    if (!result.data) return;
    const deletedCount = pruneOutboxes(result.data.map(({ id }) => id));
    if (deletedCount === 0) return;
    const formerMembers = formatCount(deletedCount, 'former member');
    showToast({ kind: 'error', message: `Your unsent text to ${formerMembers} was deleted.` });
  }, [result.data, pruneOutboxes, showToast]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, query]);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await result.reload();
    setIsRefreshing(false);
  }

  const showAllAction = { label: 'See all members', onPress: () => setChosenFilter('all') };
  const emptyState = isSearching ? (
    <EmptyState
      drawing="search"
      title="No member found"
      message="Check the spelling, or try their e-mail address."
    />
  ) : (
    <EmptyState {...EMPTY_STATES[filter]} action={filter === 'all' ? undefined : showAllAction} />
  );

  const newCount = listMembers('new').length;
  const newMemberChip = (newCount > 0 || filter === 'new') && !isSearching && !isNarrow && (
    <Chip
      role="checkbox"
      label={`${newCount} new`}
      isChecked={filter === 'new'}
      isStretched={false}
      onPress={() => setChosenFilter(filter === 'new' ? 'waiting' : 'new')}
    />
  );
  // An empty header would still take a gap.
  const hasListHeader =
    result.data !== undefined && (isNarrow || !isOnline || result.failure !== null);
  const controls = (members.length > 0 || isSearching) && (
    <MemberListControls
      countMembers={(name) => listMembers(name).length}
      filter={filter}
      query={query}
      onFilterChange={setChosenFilter}
      onQueryChange={setQuery}
    />
  );

  return (
    <PageContainer title="Members" header="tab" mode="list" rightAction={newMemberChip}>
      {/* With large text, pinned controls would leave no room for the list. */}
      {!isNarrow && controls && (
        <View style={[pageStyles.column, styles.controls]}>{controls}</View>
      )}
      <FlatList
        ref={listRef}
        data={isSearching ? searchMembers(members, query) : listMembers(filter)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <MemberCard member={item} now={now} unsentStatus={unsentStatuses[item.id]} />
        )}
        contentContainerStyle={[pageStyles.listContent, styles.list]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshing={isRefreshing}
        onRefresh={refreshList}
        ListHeaderComponent={
          hasListHeader ? (
            <Stack>
              {isNarrow && controls}
              <RemoteStatus result={result} />
            </Stack>
          ) : null
        }
        ListEmptyComponent={result.data ? emptyState : <RemoteStatus result={result} />}
      />
    </PageContainer>
  );
}

const styles = StyleSheet.create({
  controls: { paddingVertical: spacing.xs },
  list: { gap: spacing.sm },
});

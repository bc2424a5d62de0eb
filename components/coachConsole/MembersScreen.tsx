import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { filterMembers, searchMembers, type MemberFilter } from '../../lib/coachConsole/memberRows';
import { useMemberList } from '../../lib/coachConsole/useMembers';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { spacing } from '../../lib/theme/tokens';
import { useNow } from '../../lib/time/useClock';
import { formatCount } from '../../lib/vitals/formatVital';
import { EmptyState } from '../ui/EmptyState';
import { PageContainer } from '../ui/PageContainer';
import { pageStyles } from '../ui/pageStyles';
import { SearchInput } from '../ui/SearchInput';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stack } from '../ui/Stack';

import { MemberCard } from './MemberCard';
import { RemoteStatus } from './RemoteStatus';

const EMPTY_STATES = {
  waiting: { drawing: 'chat', title: 'All caught up', message: 'Nobody is waiting for a reply.' },
  at_risk: {
    drawing: 'heart',
    title: 'Nobody is flagged',
    message: 'No lows or very highs were logged this week, and nobody has gone quiet.',
  },
  all: {
    drawing: 'chat',
    title: 'No members yet',
    message: 'Members appear here as soon as they are assigned to you.',
  },
} as const;

export function MembersScreen(): ReactElement {
  const result = useMemberList();
  const now = useNow();
  const { isNarrow } = useTheme();
  const [query, setQuery] = useState('');
  const [chosenFilter, setChosenFilter] = useState<MemberFilter>('waiting');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const members = result.data ?? [];
  const isSearching = query.trim() !== '';
  const filter = members.length === 0 ? 'all' : chosenFilter;
  const filterOptions = [
    { value: 'waiting', label: `Waiting ${filterMembers(members, 'waiting').length}` },
    { value: 'at_risk', label: `At risk ${filterMembers(members, 'at_risk').length}` },
    { value: 'all', label: 'All' },
  ] as const;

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

  return (
    <PageContainer title="Members" header="tab" mode="list">
      <FlatList
        data={isSearching ? searchMembers(members, query) : filterMembers(members, filter)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <MemberCard member={item} now={now} />}
        contentContainerStyle={[pageStyles.listContent, styles.list]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshing={isRefreshing}
        onRefresh={refreshList}
        ListHeaderComponent={
          <Stack>
            {(members.length > 0 || isSearching) && (
              <SearchInput
                label={isNarrow ? 'Search' : `Search ${formatCount(members.length, 'member')}`}
                value={query}
                onChangeText={setQuery}
              />
            )}
            {members.length > 0 && !isSearching && (
              <SegmentedControl
                label="Show"
                options={filterOptions}
                value={filter}
                onChange={setChosenFilter}
              />
            )}
            <RemoteStatus result={result} />
          </Stack>
        }
        ListEmptyComponent={result.data && emptyState}
      />
    </PageContainer>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });

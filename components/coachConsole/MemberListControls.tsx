import type { ReactElement } from 'react';

import type { MemberFilter } from '../../lib/coachConsole/memberRows';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { formatCount } from '../../lib/vitals/formatVital';
import { SearchInput } from '../ui/SearchInput';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stack } from '../ui/Stack';

interface MemberListControlsProps {
  countMembers: (filter: MemberFilter) => number;
  filter: MemberFilter;
  query: string;
  onFilterChange: (filter: MemberFilter) => void;
  onQueryChange: (query: string) => void;
}

export function MemberListControls(props: MemberListControlsProps): ReactElement {
  const { countMembers, filter, query, onFilterChange, onQueryChange } = props;
  const { isNarrow } = useTheme();
  const options: { value: MemberFilter; label: string }[] = [
    { value: 'waiting', label: `Waiting ${countMembers('waiting')}` },
    { value: 'at_risk', label: `At risk ${countMembers('at_risk')}` },
    // Otherwise this filter is a chip beside the title: four segments do not fit on one line.
    ...(isNarrow ? [{ value: 'new', label: `New ${countMembers('new')}` } as const] : []),
    { value: 'all', label: 'All' },
  ];
  return (
    <Stack>
      <SearchInput
        label={isNarrow ? 'Search' : `Search ${formatCount(countMembers('all'), 'member')}`}
        value={query}
        onChangeText={onQueryChange}
      />
      {query.trim() === '' && (
        <SegmentedControl label="Show" options={options} value={filter} onChange={onFilterChange} />
      )}
    </Stack>
  );
}

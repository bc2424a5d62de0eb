import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecordSyncState } from '../../lib/accounts/useRecords';
import type { CollectionName } from '../../lib/store/records';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { borderWidths, radius, spacing } from '../../lib/theme/tokens';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { ListItem, type ListItemProps } from '../ui/ListItem';
import { StatusBadge, type StatusBadgeProps } from '../ui/StatusBadge';
import { StyledText } from '../ui/StyledText';

import { SwipeToDelete } from './SwipeToDelete';
import { SYNC_STATE_LABELS, SyncStateLabel } from './SyncStateLabel';

export interface RecordDescription extends Pick<ListItemProps, 'title' | 'icon' | 'tone'> {
  subtitle: string;
  note?: string;
  badge?: StatusBadgeProps;
}

interface HistoryRowProps extends RecordDescription {
  collection: CollectionName;
  recordId: string;
  /** Position within the section, which decides the rounded corners of its card. */
  isFirst: boolean;
  isLast: boolean;
  onEdit?: () => void;
  onDelete?: () => void;
}

export function HistoryRow({
  collection,
  recordId,
  title,
  subtitle,
  note,
  badge,
  icon,
  tone,
  isFirst,
  isLast,
  onEdit,
  onDelete,
}: HistoryRowProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const syncState = useRecordSyncState(collection, recordId);
  const item = (
    <ListItem
      title={title}
      icon={icon}
      tone={tone}
      aria-label={[title, badge?.label, subtitle, note, SYNC_STATE_LABELS[syncState]]
        .filter(Boolean)
        .join(', ')}
      subtitle={
        <>
          <StyledText variant="caption">{subtitle}</StyledText>
          {note ? (
            <StyledText
              variant="caption"
              color="textPrimary"
              numberOfLines={onEdit ? 2 : undefined}
            >
              {note}
            </StyledText>
          ) : null}
          <SyncStateLabel state={syncState} />
        </>
      }
      trailing={badge && <StatusBadge {...badge} />}
      action={
        onDelete &&
        !onEdit && <IconButton icon="trash-outline" label={`Delete ${title}`} onPress={onDelete} />
      }
      onPress={onEdit}
    />
  );
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.card },
        isFirst && styles.first,
        isLast && styles.last,
        isLargeText && {
          borderColor: colors.divider,
          borderWidth: borderWidths.thin,
          borderTopWidth: isFirst ? borderWidths.thin : 0,
          borderBottomWidth: isLast ? borderWidths.thin : 0,
        },
      ]}
    >
      {!isFirst && <Divider />}
      {onDelete ? <SwipeToDelete onDelete={onDelete}>{item}</SwipeToDelete> : item}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    paddingTop: spacing.xs,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    paddingBottom: spacing.xs,
  },
});

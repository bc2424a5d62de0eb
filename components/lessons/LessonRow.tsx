import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecordSyncState } from '../../lib/accounts/useRecords';
import type { WeekState } from '../../lib/lessons/programme';
import { getProgressId } from '../../lib/lessons/quiz';
import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { borderWidths, opacities, radius, spacing } from '../../lib/theme/tokens';
import type { LocalDate } from '../../lib/time/localDate';
import { SYNC_STATE_LABELS, SyncStateLabel } from '../records/SyncStateLabel';
import { Icon, type IconName } from '../ui/Icon';
import { ListItem } from '../ui/ListItem';
import { Row } from '../ui/Row';
import { StyledText } from '../ui/StyledText';

import { LessonThumbnail } from './artwork/LessonCover';
import { describeWeekStatus } from './lessonLabels';

const STATUS_MARKS: Record<WeekState['status'], { icon: IconName; tone: Tone; label: string }> = {
  completed: { icon: 'checkmark', tone: 'success', label: 'Completed' },
  unlocked: { icon: 'play', tone: 'brand', label: 'Unlocked' },
  locked: { icon: 'lock-closed', tone: 'neutral', label: 'Locked' },
};

/** The week's thumbnail with its status in the corner. A narrow layout has no room for it. */
export function WeekTile({
  weekState: { week, status },
}: {
  weekState: WeekState;
}): ReactElement | null {
  const { colors, isNarrow } = useTheme();
  const { icon, tone } = STATUS_MARKS[status];
  if (isNarrow) return null;
  return (
    <View style={styles.tile}>
      <View style={status === 'locked' && styles.dimmed}>
        <LessonThumbnail week={week} />
      </View>
      <View style={[styles.mark, { backgroundColor: colors[tone], borderColor: colors.card }]}>
        <Icon name={icon} size="sm" color="card" />
      </View>
    </View>
  );
}

function WeekCaption({
  weekState: { week, status },
  statusText,
}: {
  weekState: WeekState;
  statusText: string;
}): ReactElement {
  const { isNarrow } = useTheme();
  const { icon, tone } = STATUS_MARKS[status];
  if (!isNarrow) return <StyledText variant="caption">{`Week ${week} · ${statusText}`}</StyledText>;
  return (
    <>
      <Row gap="xs">
        <Icon name={icon} color={tone} />
        <StyledText variant="caption">{`Week ${week}`}</StyledText>
      </Row>
      <StyledText variant="caption">{statusText}</StyledText>
    </>
  );
}

interface LessonRowProps {
  title: string;
  weekState: WeekState;
  today: LocalDate;
}

export function LessonRow({ title, weekState, today }: LessonRowProps): ReactElement {
  const { week, status } = weekState;
  const syncState = useRecordSyncState('progress', getProgressId(week));
  const statusText = describeWeekStatus(weekState, today);
  const accessibleName = [
    `Week ${week}`,
    title,
    STATUS_MARKS[status].label,
    statusText,
    SYNC_STATE_LABELS[syncState],
  ];
  return (
    <ListItem
      title={title}
      aria-label={accessibleName.filter(Boolean).join('. ')}
      leading={<WeekTile weekState={weekState} />}
      subtitle={
        <>
          <WeekCaption weekState={weekState} statusText={statusText} />
          <SyncStateLabel state={syncState} />
        </>
      }
      hasChevron={status !== 'locked'}
      onPress={() => router.push(`/lessons/${week}`)}
    />
  );
}

const styles = StyleSheet.create({
  tile: { marginRight: spacing.xxs },
  dimmed: { opacity: opacities.disabled },
  mark: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xxs,
    borderWidth: borderWidths.thick,
    borderRadius: radius.full,
  },
});

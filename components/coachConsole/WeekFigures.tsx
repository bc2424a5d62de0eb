import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { useWeekRange, useWeekRecords } from '../../lib/coachConsole/useMemberWeek';
import {
  describeWeekActivity,
  describeWeekBloodPressure,
  describeWeekCarbs,
  describeWeekDoses,
  describeWeekSteps,
  describeWeekWeight,
} from '../../lib/coachConsole/weekFigures';
import { calculateAdherence } from '../../lib/medications/adherence';
import { useDoseData } from '../../lib/medications/useDoseData';
import { listDailyTotals } from '../../lib/nutrition/totals';
import { sumActivityMinutes } from '../../lib/vitals/activity';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';

import type { LogName } from './MemberLogs';

const ROWS = [
  { name: 'weight', label: 'Weight', icon: 'scale', tone: 'weight' },
  { name: 'food', label: 'Carbs', icon: 'restaurant', tone: 'food' },
  { name: 'doses', label: 'Doses, self-reported', icon: 'medkit', tone: 'medication' },
  { name: 'steps', label: 'Steps', icon: 'footsteps', tone: 'activity' },
  { name: 'activity', label: 'Activity', icon: 'walk', tone: 'activity' },
  { name: 'bp', label: 'Blood pressure', icon: 'heart', tone: 'weight' },
] as const;

export function WeekFigures({ onOpenLog }: { onOpenLog: (name: LogName) => void }): ReactElement {
  const profile = useProfile();
  const range = useWeekRange();
  const vitals = useWeekRecords('vitals');
  const foodLogs = useWeekRecords('foodLogs');
  const activities = useWeekRecords('activities');
  const { medications, doseLogs, today, now } = useDoseData();
  const figures = {
    weight: describeWeekWeight(vitals, profile),
    food: describeWeekCarbs(listDailyTotals(foodLogs), profile, today),
    doses: describeWeekDoses(calculateAdherence(medications, doseLogs, range, now)),
    steps: describeWeekSteps(vitals, profile, today),
    activity: describeWeekActivity(sumActivityMinutes(activities, range), profile),
    bp: describeWeekBloodPressure(vitals),
  };

  return (
    <ListCard>
      {ROWS.map(({ name, label, icon, tone }) => (
        <ListItem
          key={name}
          icon={icon}
          tone={figures[name] ? tone : 'neutral'}
          overline={label}
          title={figures[name]?.value ?? 'None this week'}
          subtitle={figures[name]?.detail}
          onPress={() => onOpenLog(name)}
        />
      ))}
    </ListCard>
  );
}

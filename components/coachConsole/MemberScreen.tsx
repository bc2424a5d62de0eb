import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChatSession } from '../../lib/chat/useChat';
import { describeEnrolment, getMemberName } from '../../lib/coachConsole/memberRows';
import { useMemberView } from '../../lib/coachConsole/useMembers';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { spacing } from '../../lib/theme/tokens';
import { MemberThreadView } from '../chat/MemberThreadView';
import { Avatar } from '../ui/Avatar';
import { EmptyState } from '../ui/EmptyState';
import { OptionChips } from '../ui/OptionChips';
import { PageContainer } from '../ui/PageContainer';
import { pageStyles } from '../ui/pageStyles';
import { SegmentedControl } from '../ui/SegmentedControl';

import { AlertBar } from './AlertBar';
import { MemberLogs, type LogName } from './MemberLogs';
import { MemberScope } from './MemberScope';
import { NotesPanel } from './NotesPanel';
import { RemoteStatus } from './RemoteStatus';
import { SavedReplyPicker } from './SavedReplyPicker';
import { ScrollPanel } from './ScrollPanel';
import { WaitingFooter } from './WaitingFooter';
import { WeekAlertBar } from './WeekAlertBar';
import { WeekSummary } from './WeekSummary';

const SECTION_OPTIONS = [
  { value: 'summary', label: 'Week' },
  { value: 'logs', label: 'Logs' },
  { value: 'chat', label: 'Chat' },
  { value: 'notes', label: 'Notes' },
] as const;

type Section = (typeof SECTION_OPTIONS)[number]['value'];

interface MemberScreenProps {
  memberId: string;
  /** The title until the profile has loaded, so that a reply is never to an unnamed member. */
  listedName?: string;
  initialSection: Section;
}

export function MemberScreen({
  memberId,
  listedName,
  initialSection,
}: MemberScreenProps): ReactElement {
  const result = useMemberView(memberId);
  const { releaseThread } = useChatSession();
  const { isNarrow } = useTheme();
  const [section, setSection] = useState(initialSection);
  const [logName, setLogName] = useState<LogName>('glucose');
  const profile = result.data?.profile;
  const name = profile ? getMemberName(profile) : listedName;
  const hasAccess = result.failure !== 'not_found';
  const sectionProps = { label: 'Section', options: SECTION_OPTIONS, value: section };

  // The cleanup runs when the coach leaves the member, and when access ends.
  useEffect(() => {
    if (hasAccess) return () => releaseThread(memberId);
  }, [releaseThread, memberId, hasAccess]);

  function openLog(name: LogName): void {
    setLogName(name);
    setSection('logs');
  }

  function renderSection(): ReactElement {
    const status = <RemoteStatus result={result} />;
    if (hasAccess && section === 'chat') {
      return (
        <>
          {result.data?.profile.isOnboarded && (
            <MemberScope account={result.data.account}>
              <WeekAlertBar onPress={() => setSection('summary')} />
            </MemberScope>
          )}
          {!result.data && result.failure && (
            <AlertBar
              appearance={{ tone: 'warning', icon: 'warning' }}
              text="Logs did not load, so any alerts are missing"
              actionLabel="Try again"
              onPress={result.reload}
            />
          )}
          <MemberThreadView
            memberId={memberId}
            listFooter={<WaitingFooter memberId={memberId} />}
            renderAccessory={(insertText) => <SavedReplyPicker onSelect={insertText} />}
          />
        </>
      );
    }
    if (hasAccess && section === 'notes') return <NotesPanel memberId={memberId} />;
    if (!result.data) return <ScrollPanel>{status}</ScrollPanel>;
    if (!result.data.profile.isOnboarded) {
      return (
        <ScrollPanel>
          <EmptyState
            drawing="lesson"
            message="This member has not finished setting up, so there are no logs yet."
            action={{ label: 'Say hello', onPress: () => setSection('chat') }}
          />
        </ScrollPanel>
      );
    }
    return (
      <MemberScope account={result.data.account}>
        {section === 'logs' ? (
          <MemberLogs logName={logName} onLogChange={setLogName} />
        ) : (
          <ScrollPanel>
            {status}
            <WeekSummary onOpenLog={openLog} />
          </ScrollPanel>
        )}
      </MemberScope>
    );
  }

  return (
    <PageContainer
      mode="list"
      title={name ?? 'Member'}
      subtitle={profile && describeEnrolment(profile.condition, profile.enrolment?.currentWeek)}
      leading={name !== undefined && !isNarrow && <Avatar name={name} />}
    >
      {hasAccess && (
        <View style={[pageStyles.column, styles.sections]}>
          {isNarrow ? (
            <OptionChips {...sectionProps} isLabelHidden layout="scroll" onChange={setSection} />
          ) : (
            <SegmentedControl {...sectionProps} onChange={setSection} />
          )}
        </View>
      )}
      {renderSection()}
    </PageContainer>
  );
}

const styles = StyleSheet.create({ sections: { paddingVertical: spacing.xs } });

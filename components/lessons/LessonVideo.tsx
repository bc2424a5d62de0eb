import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../lib/accounts/useAccount';
import { describeApiError } from '../../lib/api/apiFailure';
import { getVideoLink } from '../../lib/api/generated';
import { useIsOnline, useServices } from '../../lib/services/ServicesContext';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { borderWidths, radius } from '../../lib/theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';

type VideoState =
  | { status: 'idle' | 'loading' }
  | { status: 'playing'; url: string }
  | { status: 'failed'; message: string };

/** Downloads nothing until the member asks for the video. */
export function LessonVideo({ week, title }: { week: number; title: string }): ReactElement {
  const { api } = useAccount();
  const { apiUrl, VideoView } = useServices();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [state, setState] = useState<VideoState>({ status: 'idle' });

  async function playVideo(): Promise<void> {
    setState({ status: 'loading' });
    try {
      const { data } = await getVideoLink({ client: api, path: { week } });
      setState({ status: 'playing', url: `${apiUrl}${data.path}` });
    } catch (error) {
      setState({ status: 'failed', message: describeApiError(error) });
    }
  }

  if (state.status === 'playing') {
    return (
      <View style={[styles.player, { borderColor: colors.outline }]}>
        <VideoView
          url={state.url}
          title={`Video: ${title}`}
          onError={() =>
            setState({ status: 'failed', message: 'You can still read the whole lesson below.' })
          }
        />
      </View>
    );
  }
  if (!isOnline) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline"
        message="The video needs a connection. You can read the whole lesson below."
      />
    );
  }
  if (state.status === 'failed') {
    return (
      <Notice
        tone="warning"
        title="The video did not play"
        message={state.message}
        action={{ label: 'Try again', onPress: playVideo }}
      />
    );
  }
  return (
    <ActionButton
      label="Watch the video"
      icon="play"
      variant="secondary"
      isLoading={state.status === 'loading'}
      onPress={playVideo}
    />
  );
}

const styles = StyleSheet.create({
  player: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: radius.card,
    borderWidth: borderWidths.thin,
    overflow: 'hidden',
  },
});

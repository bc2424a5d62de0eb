import type { ReactElement } from 'react';

import type { VideoViewProps } from '../../lib/services/VideoView';

export function BrowserVideoView({ url, title, onError }: VideoViewProps): ReactElement {
  const style = { width: '100%', height: '100%' };
  return <video src={url} aria-label={title} controls autoPlay onError={onError} style={style} />;
}

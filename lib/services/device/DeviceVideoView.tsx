import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { VideoViewProps } from '../VideoView';

/** A WebView keeps playing behind another screen or app, so the page pauses when it is hidden. */
function buildPlayerHtml(url: string): string {
  const escapedUrl = url.replaceAll('&', '&amp;').replaceAll('"', '&quot;');
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<body style="margin:0;background:#000">
<video src="${escapedUrl}" controls autoplay playsinline controlslist="nodownload"
  style="display:block;width:100vw;height:100vh"
  onerror="window.ReactNativeWebView.postMessage('error')"></video>
<script>
document.addEventListener('visibilitychange', () => {
  if (document.hidden) document.querySelector('video').pause();
});
</script>`;
}

export function DeviceVideoView({ url, title, onError }: VideoViewProps): ReactElement {
  return (
    <WebView
      aria-label={title}
      source={{ html: buildPlayerHtml(url), baseUrl: url }}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onError={onError}
      onMessage={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}

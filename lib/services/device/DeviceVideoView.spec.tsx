import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { DeviceVideoView } from './DeviceVideoView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderVideo(url = 'https://api.example.com/video') {
  const onError = jest.fn();
  render(<DeviceVideoView url={url} title="Week 1" onError={onError} />);
  return { onError, webViewProps: (WebView as unknown as jest.Mock).mock.lastCall[0] };
}

it('escapes the address in the page', () => {
  const { webViewProps } = renderVideo('https://api.example.com/video?a="1"&b=2');

  expect(webViewProps.source.html).toContain('video?a=&quot;1&quot;&amp;b=2"');
});

it.each(['onError', 'onMessage', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as an error',
  (eventName) => {
    const { onError, webViewProps } = renderVideo();

    webViewProps[eventName]();

    expect(onError).toHaveBeenCalledTimes(1);
  },
);

import { render, screen } from '@testing-library/react-native';

import { components } from '../views';

jest.mock('@d11/react-native-fast-image', () => 'FastImage');
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-webrtc', () => ({ RTCView: 'RTCView' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const URI = 'https://api.example.com/media/1';

/** Renders a component and returns the props that its library receives. */
function renderView(name, props) {
  const Component = components[name];
  render(<Component testID="view" uri={URI} {...props} />);
  return screen.getByTestId('view').props;
}

test.each(['Image', 'Video', 'PdfView', 'WebView'])('%s loads its uri', name => {
  expect(renderView(name).source).toEqual({ uri: URI });
});

test.each([
  ['Image', 'onError', undefined],
  ['Video', 'onError', { error: { errorString: 'ERROR_CODE_IO_BAD_HTTP_STATUS' } }],
  ['PdfView', 'onError', new Error('Password required')],
  ['WebView', 'onError', { nativeEvent: { description: 'net::ERR_INTERNET_DISCONNECTED' } }],
  ['WebView', 'onHttpError', { nativeEvent: { statusCode: 404 } }],
])('%s turns %s into a PlatformError', (name, eventName, event) => {
  const onError = jest.fn();
  renderView(name, { onError })[eventName](event);
  expect(onError.mock.lastCall[0]).toMatchObject({ name: 'PlatformError', code: 'failed' });
});

test.each([
  ['Image', 'onLoad'],
  ['PdfView', 'onLoadComplete'],
  ['WebView', 'onLoad'],
])('%s reports %s as loaded', (name, eventName) => {
  const onLoad = jest.fn();
  renderView(name, { onLoad })[eventName]();
  expect(onLoad).toHaveBeenCalledTimes(1);
});

test('Video reports times in milliseconds', () => {
  const callbacks = { onLoad: jest.fn(), onProgress: jest.fn() };
  const player = renderView('Video', callbacks);
  player.onLoad({ duration: 12.5 });
  player.onProgress({ currentTime: 2 });
  expect(callbacks.onLoad).toHaveBeenCalledWith({ durationMs: 12_500 });
  expect(callbacks.onProgress).toHaveBeenCalledWith({ positionMs: 2000 });
});

test('PdfView validates certificates', () => {
  expect(renderView('PdfView').trustAllCerts).toBe(false);
});

test('RtcView draws an overlay above the remote picture', () => {
  const stream = { toURL: () => 'stream-1' };
  expect(renderView('RtcView', { stream, isOverlay: true })).toMatchObject({
    streamURL: 'stream-1',
    zOrder: 1,
  });
});

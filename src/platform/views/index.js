import { Image } from './Image';

/**
 * The getters load each library on first use, which keeps it out of the app's start-up.
 * @type {import('../componentTypes').PlatformComponents}
 */
export const components = {
  Image,
  get Video() {
    return require('./Video').Video;
  },
  get PdfView() {
    return require('./PdfView').PdfView;
  },
  get WebView() {
    return require('./WebView').WebView;
  },
  get QrScanner() {
    return require('./QrScanner').QrScanner;
  },
  get VideoRecorder() {
    return require('./VideoRecorder').VideoRecorder;
  },
  get RtcView() {
    return require('./RtcView').RtcView;
  },
};

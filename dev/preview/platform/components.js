import { QrScanner, VideoRecorder } from './CameraViews';
import { DocumentView, Image, RtcView, Video } from './MediaViews';

export const components = {
  Image,
  Video,
  PdfView: DocumentView,
  WebView: DocumentView,
  QrScanner,
  VideoRecorder,
  RtcView,
};

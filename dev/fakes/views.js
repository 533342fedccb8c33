import FakeCameraView from './camera/FakeCameraView.js';
import FakeDatePicker from './FakeDatePicker.js';
import FakeHtmlView from './FakeHtmlView.js';
import FakePdfView from './FakePdfView.js';
import FakeMapView from './map/FakeMapView.js';

/** Fakes of the native views. They are apart from the other fakes because they need React Native. */
export const FAKE_VIEWS = {
  CameraView: FakeCameraView,
  DatePicker: FakeDatePicker,
  HtmlView: FakeHtmlView,
  MapView: FakeMapView,
  PdfView: FakePdfView,
};

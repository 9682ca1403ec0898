import { App } from '../../../src/App';
import { createApplication } from '../../../src/createApplication';
import { renderPage } from '../renderPage';
import { compressPhoto } from './compressPhoto';
import { createPreviewPhone } from './createPreviewPhone';
import { ignoreSvgWarning } from './ignoreSvgWarning';
import './phone.css';
import { PreviewCamera } from './PreviewCamera';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewMap } from './PreviewMap';
import { simulateNetwork } from './simulateNetwork';
import { SystemBars } from './SystemBars';

ignoreSvgWarning();

const phone = createPreviewPhone();
const { hasStore, hasMap } = phone.getSettings();

const application = createApplication({
  ...phone.services,
  apiUrl: `${window.location.origin}/api`,
  billing: hasStore ? phone.services.billing : null,
  photos: { ...phone.services.photos, compressPhoto },
  views: {
    CameraView: PreviewCamera,
    MapView: hasMap ? PreviewMap : null,
    DateTimePicker: PreviewDateTimePicker,
  },
});
simulateNetwork(application.apiClient, () => phone.getSettings().network);
window.phone = phone;

renderPage(
  <>
    <App application={application} />
    <SystemBars phone={phone} />
  </>,
);

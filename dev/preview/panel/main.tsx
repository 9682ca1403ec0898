import { renderPage } from '../renderPage';
import './panel.css';
import { PreviewPage } from './PreviewPage';

renderPage(<PreviewPage />);

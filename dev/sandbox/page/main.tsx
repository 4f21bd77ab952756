import { renderPage } from './renderPage';
import SandboxPage from './SandboxPage';
import './styles/layout.css';

renderPage(<SandboxPage />);

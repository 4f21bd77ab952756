import './configureZod';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import ConsoleApp from './ConsoleApp';
import './theme/fonts.css';

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <ConsoleApp />
  </StrictMode>,
);

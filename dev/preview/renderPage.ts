import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './fonts.css';

export function renderPage(content: ReactNode): void {
  const container = document.createElement('div');
  container.id = 'root';
  document.body.append(container);
  createRoot(container).render(content);
}

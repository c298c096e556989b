import type { AlertContent } from '@/services/push';
import './tray.css';

const TRAY_ID = 'notification-tray';

interface TrayHandlers {
  onTap(subjectPath: string): void;
  /** Taps the alert as if the app were not running. */
  onColdStart(subjectPath: string): void;
  onSwipeAway(): void;
}

function createElement(tagName: string, properties: Partial<HTMLElement>, ...children: (Node | string)[]): HTMLElement {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function createEntry({ subjectPath, title, body }: AlertContent, handlers: TrayHandlers): HTMLElement {
  return createElement(
    'li',
    {},
    createElement(
      'button',
      { className: 'alert', onclick: () => handlers.onTap(subjectPath) },
      createElement('strong', {}, title),
      body,
    ),
    createElement('button', { onclick: () => handlers.onColdStart(subjectPath) }, 'Cold start'),
  );
}

/** Draws nothing while `alerts` is empty. */
export function renderTray(alerts: readonly AlertContent[], handlers: TrayHandlers): void {
  document.getElementById(TRAY_ID)?.remove();
  if (alerts.length === 0) return;
  document.body.append(
    createElement(
      'section',
      { id: TRAY_ID, ariaLabel: 'Notification tray' },
      createElement(
        'header',
        {},
        'Notification tray',
        createElement('button', { onclick: handlers.onSwipeAway }, 'Empty'),
      ),
      createElement('ul', {}, ...alerts.map((alert) => createEntry(alert, handlers))),
    ),
  );
}

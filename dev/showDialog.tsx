import type { CSSProperties, ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

const DIALOG_STYLE: CSSProperties = {
  width: 'min(420px, 80vw)',
  padding: 20,
  border: 0,
  borderRadius: 15,
  colorScheme: 'light dark',
  font: '15px/1.4 system-ui, sans-serif',
};

/** Shows a stand-in for a system screen above the app. Resolves with its value, or with none when closed. */
export function showDialog<Value>(
  title: string,
  renderContent: (close: (value: Value) => void) => ReactNode,
): Promise<Value | undefined> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise<Value | undefined>((resolve) => {
    root.render(
      <dialog
        aria-label={title}
        ref={(dialog) => dialog?.showModal()}
        onClose={() => resolve(undefined)}
        style={DIALOG_STYLE}
      >
        <form method="dialog" style={{ display: 'flex', justifyContent: 'space-between', marginBottom: 16 }}>
          <strong>{title} (preview stand-in)</strong>
          <button>Close</button>
        </form>
        {renderContent(resolve)}
      </dialog>,
    );
  }).finally(() => {
    root.unmount();
    container.remove();
  });
}

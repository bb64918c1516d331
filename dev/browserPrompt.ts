import type { AuthenticationPrompt } from '../src/services/lock/lockService';

const DIALOG_STYLE =
  'display:grid;gap:12px;width:240px;padding:20px;border:0;border-radius:16px;font:15px system-ui;text-align:center';

/** Stands in for the system's biometric prompt. Resolves to whether the user passed it. */
export function showBrowserPrompt({ reason, cancelLabel }: AuthenticationPrompt): Promise<boolean> {
  const dialog = document.createElement('dialog');
  dialog.style.cssText = DIALOG_STYLE;
  dialog.ariaLabel = reason;
  const buttons = ['Simulate Face ID', cancelLabel].map((label) => {
    const button = document.createElement('button');
    button.style.cssText = 'min-height:44px;border:0;border-radius:22px;font:inherit';
    button.textContent = label;
    button.onclick = () => dialog.close(label === cancelLabel ? '' : 'success');
    return button;
  });
  dialog.append(reason, ...buttons);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'success');
    };
  });
}

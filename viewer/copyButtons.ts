import {getElement} from './dom';

const TOAST_DURATION_MS = 3000;

let toastTimer: number | undefined;

function showToast(message: string): void {
  const toast = getElement('#toast');
  toast.textContent = message;
  window.clearTimeout(toastTimer);
  toastTimer = window.setTimeout(
    () => toast.replaceChildren(),
    TOAST_DURATION_MS,
  );
}

async function copyText(text: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(text);
    showToast('Address copied');
  } catch {
    showToast('Couldn’t copy. Select the address instead.');
  }
}

export function setUpCopyButtons(): void {
  for (const button of document.querySelectorAll<HTMLElement>('[data-copy]')) {
    button.addEventListener('click', () => copyText(button.dataset.copy ?? ''));
  }
}

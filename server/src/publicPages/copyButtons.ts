import type { Locale } from '@orilla/contract/common';

const FEEDBACK_DURATION_MS = 2000;

export const COPY_LABELS: Record<Locale, { copy: string; copied: string }> = {
  en: { copy: 'Copy', copied: 'Copied' },
  es: { copy: 'Copiar', copied: 'Copiado' },
};

/** Makes each `<button data-value data-copied-label>` copy its value. */
export const COPY_SCRIPT = `
for (const button of document.querySelectorAll('button[data-value]')) {
  const label = button.textContent;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.value);
    button.textContent = button.dataset.copiedLabel;
    setTimeout(() => { button.textContent = label; }, ${FEEDBACK_DURATION_MS});
  });
}
`;

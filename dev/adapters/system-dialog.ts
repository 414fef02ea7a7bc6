interface DialogOptions {
  role: 'dialog' | 'alertdialog';
  title: string;
  message?: string;
  buttons: { label: string; className?: string }[];
}

/** Stands in for system UI. Resolves to the label of the button pressed, or to '' after Escape. */
export function showSystemDialog({ role, title, message = '', buttons }: DialogOptions): Promise<string> {
  const form = Object.assign(document.createElement('form'), { method: 'dialog' });
  for (const { label, className = '' } of buttons) {
    form.append(Object.assign(document.createElement('button'), { textContent: label, value: label, className }));
  }

  const dialog = Object.assign(document.createElement('dialog'), {
    className: 'system-dialog',
    role,
    ariaLabel: title,
  });
  dialog.append(
    Object.assign(document.createElement('h2'), { textContent: title }),
    Object.assign(document.createElement('p'), { textContent: message }),
    form,
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

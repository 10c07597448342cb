export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  cssText = '',
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.style.cssText = cssText;
  return element;
}

export function createParagraph(textContent: string): HTMLElement {
  return createElement(
    'p',
    { textContent },
    'padding: 12px; border-radius: 12px; background: #f1f3f4; white-space: pre-wrap; overflow-wrap: anywhere',
  );
}

export function createButton(textContent: string, onclick: () => void): HTMLElement {
  return createElement(
    'button',
    { textContent, onclick },
    'min-height: 44px; padding: 0 16px; border: 0; border-radius: 12px; font: inherit; cursor: pointer',
  );
}

/** Shows what a phone's share sheet, composer or dialler would receive. Resolves when closed. */
export function showSystemDialog(title: string, ...content: HTMLElement[]): Promise<void> {
  const dialog = createElement(
    'dialog',
    { ariaLabel: title },
    'width: min(80vw, 600px); border: 0; border-radius: 16px; font: 14px system-ui',
  );
  const header = createElement(
    'header',
    {},
    'display: flex; align-items: center; justify-content: space-between',
  );
  header.append(
    createElement('h3', { textContent: title }),
    createButton('Done', () => dialog.close()),
  );
  dialog.append(header, ...content);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}

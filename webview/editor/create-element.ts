/** A string among `children` becomes a text node, so the user's text is never parsed as HTML. */
export function createElement(
  tagName: 'button' | 'div' | 'span',
  className: string,
  ...children: (Node | string)[]
): HTMLElement {
  const element = Object.assign(document.createElement(tagName), { className });
  element.append(...children);
  return element;
}

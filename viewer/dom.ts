export function getElement<Type extends HTMLElement = HTMLElement>(
  selector: string,
  root: ParentNode = document,
): Type {
  const element = root.querySelector<Type>(selector);
  if (!element) {
    throw new Error(`No element matches the selector "${selector}".`);
  }
  return element;
}

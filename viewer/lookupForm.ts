import {buildWebLink} from '@/links';

import {getElement} from './dom';
import {lookUpAddress, type LookupRow} from './lookUpAddress';
import type {MapPanel} from './MapPanel';

function getRowUrl({squareCode}: LookupRow): string {
  return buildWebLink(window.location.origin, {kind: 'square', squareCode});
}

function createRowElement(row: LookupRow): Node {
  const template = getElement<HTMLTemplateElement>('#lookup-result');
  const element = document.importNode(template.content, true);
  getElement<HTMLAnchorElement>('a', element).href = getRowUrl(row);
  getElement('strong', element).textContent = row.title;
  getElement('.detail', element).textContent = row.detail;
  return element;
}

export function setUpLookupForm(mapLoad: Promise<MapPanel | null>): void {
  const input = getElement<HTMLInputElement>('#lookup-input');

  async function showResults(): Promise<LookupRow[]> {
    const mapCenter = (await mapLoad)?.getCenter() ?? null;
    const {rows, message} = lookUpAddress(input.value, mapCenter);
    getElement('#lookup-message').textContent = message;
    getElement('#lookup-results').replaceChildren(
      ...rows.map(createRowElement),
    );
    return rows;
  }

  input.addEventListener('input', showResults);
  getElement('#lookup').addEventListener('submit', async event => {
    event.preventDefault();
    const [row, ...alternatives] = await showResults();
    // The user chooses among corrections and guesses.
    if (row?.isExact && alternatives.length === 0) {
      window.location.assign(getRowUrl(row));
    }
  });
}

export function fillLookupForm(text: string): void {
  const input = getElement<HTMLInputElement>('#lookup-input');
  input.value = text;
  input.dispatchEvent(new Event('input'));
}

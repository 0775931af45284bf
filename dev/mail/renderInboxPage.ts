import escapeHtml from 'lodash/escape';

import type {Message} from './inbox';

const STYLE = `
  body { max-width: 560px; margin: 40px auto; padding: 0 16px; font: 16px/1.5 system-ui; color: #14161c }
  a { display: block; margin: 8px 0; padding: 12px 16px; border-radius: 12px; background: #f3f4f7; color: inherit; text-decoration: none }
  small { display: block; color: #5b6070 }
`;

function renderRow({id, subject, to, receivedAt}: Message): string {
  const time = new Date(receivedAt).toLocaleTimeString('en-GB');
  return `<a href="/messages/${id}"><b>${escapeHtml(subject)}</b><small>${escapeHtml(to)} · ${time}</small></a>`;
}

export function renderInboxPage(messages: Message[]): string {
  return `<!doctype html>
    <html lang="en">
    <meta http-equiv="refresh" content="5">
    <title>Squarely development inbox</title>
    <style>${STYLE}</style>
    <h1>Development inbox</h1>
    ${messages.map(renderRow).join('') || '<p>No mail yet. Ask for a sign-in code in the app.</p>'}
    </html>`;
}

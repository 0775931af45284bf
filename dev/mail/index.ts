// An SMTP server that delivers nothing, and serves what it received over HTTP.
import {simpleParser} from 'mailparser';
import {createServer, type ServerResponse} from 'node:http';
import {SMTPServer} from 'smtp-server';

import {getLocalUrl, PORTS} from '../ports';
import {Inbox} from './inbox';
import {renderInboxPage} from './renderInboxPage';

const inbox = new Inbox();

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData(stream, session, callback) {
    simpleParser(stream).then(mail => {
      for (const recipient of session.envelope.rcptTo) {
        inbox.addMessage(recipient.address, mail);
      }
      callback();
    }, callback);
  },
});
smtpServer.on('error', error => console.error(error.message));

function sendHtml(response: ServerResponse, html: string): void {
  response.setHeader('Content-Type', 'text/html; charset=utf-8').end(html);
}

const httpServer = createServer((request, response) => {
  const url = new URL(`${getLocalUrl(PORTS.mail)}${request.url}`);
  const latestMessage = inbox.findLatestMessage(
    url.searchParams.get('to') ?? '',
  );
  const openedMessage = inbox.messages.find(
    ({id}) => url.pathname === `/messages/${id}`,
  );
  response.setHeader('Access-Control-Allow-Origin', '*');

  if (url.pathname === '/') {
    sendHtml(response, renderInboxPage(inbox.messages));
  } else if (openedMessage) {
    sendHtml(response, openedMessage.html);
  } else if (url.pathname === '/latest' && latestMessage) {
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(latestMessage));
  } else {
    response.writeHead(404).end();
  }
});

smtpServer.listen(PORTS.smtp, '127.0.0.1', () => {
  httpServer.listen(PORTS.mail, '127.0.0.1');
});

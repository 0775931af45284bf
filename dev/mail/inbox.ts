import type {ParsedMail} from 'mailparser';

const MAX_MESSAGE_COUNT = 1000;

export interface Message {
  id: number;
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The sign-in code, if the subject holds one. */
  code: string | null;
  receivedAt: string;
}

export class Inbox {
  /** Newest first. */
  messages: Message[] = [];

  addMessage(to: string, mail: ParsedMail): void {
    const message = {
      id: (this.messages[0]?.id ?? 0) + 1,
      to: to.toLowerCase(),
      subject: mail.subject ?? '',
      text: mail.text ?? '',
      html: mail.html || '',
      code: mail.subject?.match(/\b\d{6}\b/)?.[0] ?? null,
      receivedAt: new Date().toISOString(),
    };
    this.messages = [message, ...this.messages].slice(0, MAX_MESSAGE_COUNT);
  }

  findLatestMessage(to: string): Message | undefined {
    const address = to.trim().toLowerCase();
    return this.messages.find(message => message.to === address);
  }
}

declare module 'hoodiecrow-imap' {
  import type { Socket } from 'node:net';

  interface Command {
    attributes?: { value: string; partial?: number[] }[];
  }
  type CommandHandler = (connection: { server: ImapServer }, command: Command, data: string, done: () => void) => void;

  export interface ImapServer extends NodeJS.EventEmitter {
    createClient(socket: Socket): void;
    getCommandHandler(name: string): CommandHandler;
    setCommandHandler(name: string, handler: CommandHandler): void;
    getMailbox(path: string): { messages: { raw: string }[] };
    appendMessage(path: string, flags: string[], internalDate: Date, raw: string): void;
  }

  export default function createImapServer(options: object): ImapServer;
}

declare module 'maildev' {
  interface MailDevOptions {
    ip: string;
    smtp: number;
    web: number;
    mailDirectory: string;
    silent: boolean;
  }

  export default class MailDev {
    constructor(options: MailDevOptions);
    listen(): Promise<void>;
  }
}

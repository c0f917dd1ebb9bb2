declare module "maildev" {
  type MailDevOptions = { ip: string; smtp: number; webIp: string; web: number; silent: boolean };

  export default class MailDev {
    constructor(options: MailDevOptions);
    listen: (callback: (error?: Error) => void) => void;
  }
}

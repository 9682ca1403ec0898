/** These differ from the ports of `npm run dev`, so that both can run at once. */
export const PORTS = { api: 4300, mailboxWeb: 4301, mailboxSmtp: 4302, preview: 4303 };

export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const MAILBOX_URL = `http://127.0.0.1:${PORTS.mailboxWeb}`;
export const PREVIEW_URL = `http://127.0.0.1:${PORTS.preview}`;

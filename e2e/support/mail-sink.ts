import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";
import { LOOPBACK_HOST } from "@dev/support/http-server";
import { type ParsedMail, simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const CODE_PATTERN = /\b\d{3} ?\d{3}\b/;
// The server sends reminder mail once a minute.
const MAIL_TIMEOUT_MS = 90_000;

type MailPredicate = (mail: ParsedMail) => boolean;

export interface MailSink {
  url: string;
  /** Returns the messages to `recipient` that no `waitFor…` call has consumed, oldest first. */
  getUnreadMail(recipient: string): readonly ParsedMail[];
  /** Consumes the oldest unread message to `recipient` that satisfies `isMatch`. */
  waitForMail(recipient: string, isMatch?: MailPredicate): Promise<ParsedMail>;
  /** Consumes the oldest unread sign-in message to `recipient` and returns its six digits. */
  waitForCode(recipient: string): Promise<string>;
  stop(): Promise<void>;
}

function findCode(mail: ParsedMail): string | undefined {
  return mail.text?.match(CODE_PATTERN)?.[0].replace(" ", "");
}

export async function startMailSink(): Promise<MailSink> {
  const unreadMailByRecipient = new Map<string, ParsedMail[]>();
  const events = new EventEmitter().setMaxListeners(0);

  function getUnreadMail(recipient: string): ParsedMail[] {
    return unreadMailByRecipient.get(recipient) ?? [];
  }

  async function waitForMail(
    recipient: string,
    isMatch: MailPredicate = () => true,
  ): Promise<ParsedMail> {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    let mail = getUnreadMail(recipient).find(isMatch);
    while (!mail) {
      await once(events, "mail", { signal }).catch(() => {
        throw new Error(`No matching mail to ${recipient} arrived within ${MAIL_TIMEOUT_MS} ms.`);
      });
      mail = getUnreadMail(recipient).find(isMatch);
    }
    unreadMailByRecipient.set(
      recipient,
      getUnreadMail(recipient).filter((other) => other !== mail),
    );
    return mail;
  }

  const smtpServer = new SMTPServer({
    // smtp-server would offer STARTTLS with a certificate that the Go server does not trust.
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 1,
    onData: (stream, session, callback) => {
      simpleParser(stream).then((mail) => {
        for (const { address } of session.envelope.rcptTo) {
          unreadMailByRecipient.set(address, [...getUnreadMail(address), mail]);
        }
        events.emit("mail");
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, LOOPBACK_HOST), "listening");
  // A killed API server resets its SMTP connections, which smtp-server reports as errors.
  smtpServer.on("error", () => {});

  return {
    url: `smtp://${LOOPBACK_HOST}:${(smtpServer.server.address() as AddressInfo).port}`,
    getUnreadMail,
    waitForMail,
    waitForCode: async (recipient) => {
      const mail = await waitForMail(recipient, (candidate) => findCode(candidate) !== undefined);
      return findCode(mail) as string;
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

import type { VNode } from "preact";
import type { InboxMail, SentPush } from "../../tool-contract";

export function Inbox({ mails }: { mails: InboxMail[] }): VNode {
  return (
    <section class="stack tight" aria-label="Inbox">
      <h3>Inbox</h3>
      <div class="list">
        {mails.length === 0 && (
          <p class="list-row muted">
            Sign-in codes and all other mail arrive here.
          </p>
        )}
        {mails.map(({ sequence, to, subject, text, attachments }) => (
          <details key={sequence} class="list-row">
            <summary>
              <strong>{subject}</strong>
              <p class="muted">{to}</p>
            </summary>
            <p class="mail-text">{text.trim()}</p>
            {attachments.map(({ filename, url }) => (
              <a key={url} href={url} download={filename}>
                {filename}
              </a>
            ))}
          </details>
        ))}
      </div>
    </section>
  );
}

export function PushList({ pushes }: { pushes: SentPush[] }): VNode {
  return (
    <section class="stack tight" aria-label="Pushes">
      <h3>Pushes</h3>
      <div class="list" tabIndex={0}>
        {pushes.length === 0 && (
          <p class="list-row muted">
            What the server pushes to devices is listed here.
          </p>
        )}
        {pushes.map(({ sequence, recipientEmail, title, body }) => (
          <div key={sequence} class="list-row">
            <strong>{title}</strong>
            <p>{body}</p>
            <p class="muted">
              {recipientEmail ?? "A device that has signed out"}
            </p>
          </div>
        ))}
      </div>
    </section>
  );
}

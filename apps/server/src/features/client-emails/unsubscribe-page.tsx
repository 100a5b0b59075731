/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { renderDocument } from "../profiles/page/document";
import type { EmailPreference } from "./email-preferences";

const PAGE_RULES = /* css */ `
  main { display: grid; gap: 16px; max-width: 480px; margin: auto; padding: 15vh 16px; }
  button {
    width: 100%; min-height: 56px; font: inherit; font-weight: 600; cursor: pointer;
    background: var(--brand); color: var(--on-brand); border: 1px solid var(--brand-text); border-radius: 10px;
  }
`;

function getPageContent({ id, businessName, unsubscribedAt }: EmailPreference) {
  return unsubscribedAt
    ? {
        title: "You're unsubscribed",
        message: `${businessName} won't e-mail you through Doorstep again. Your appointments are unchanged.`,
        buttonLabel: "Get e-mails again",
        action: `../resubscribe/${id}`,
      }
    : {
        title: `E-mails from ${businessName}`,
        message:
          "You get their confirmations, reminders and invoices. Stopping them cancels no appointment.",
        buttonLabel: "Stop these e-mails",
        action: `../unsubscribe/${id}`,
      };
}

export function renderUnsubscribePage(preference: EmailPreference): string {
  const { title, message, buttonLabel, action } = getPageContent(preference);

  return renderDocument({
    title,
    brandColor: preference.brandColor,
    head: (
      <>
        <meta name="robots" content="noindex" />
        <style>{PAGE_RULES}</style>
      </>
    ),
    body: (
      <main>
        <h1>{title}</h1>
        <p class="muted">{message}</p>
        <form method="post" action={action}>
          <button>{buttonLabel}</button>
        </form>
      </main>
    ),
  });
}

/** Lists the e-mails about jobs that `recipient` has received, without sign-in codes. */
export async function listClientEmails(system, recipient) {
  await system.waitForTasks();

  return system.ports.mailer
    .listMessages(recipient.email)
    .filter((mail) => mail.fromName);
}

export async function listEmailSubjects(system, recipient) {
  const mails = await listClientEmails(system, recipient);

  return mails.map((mail) => mail.subject);
}

export async function getUnsubscribeUrl(system, recipient) {
  const [mail] = await listClientEmails(system, recipient);

  return /http\S+$/.exec(mail.text)[0];
}

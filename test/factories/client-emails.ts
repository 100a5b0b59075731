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

/** Lists the part of each subject before its colon. */
export async function listHeadlines(system, recipient) {
  const subjects = await listEmailSubjects(system, recipient);

  return subjects.map((subject) => subject.split(":")[0]);
}

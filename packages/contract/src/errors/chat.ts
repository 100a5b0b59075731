export const CHAT_ERRORS = {
  thread_read_only: {
    status: 409,
    message: "This offer has ended, so the chat is read-only.",
  },
  thread_account_closed: {
    status: 409,
    message: "Their account is closed, so the chat is read-only.",
  },
  message_id_taken: {
    status: 409,
    message: "Another message has that id. Send this one with a new id.",
  },
};

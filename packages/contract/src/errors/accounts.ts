export const ACCOUNT_ERRORS = {
  sign_in_unavailable: {
    status: 503,
    message: "Can't sign in right now, try again",
  },
  code_invalid: {
    status: 400,
    message: "That code is wrong or has expired. Check it, or send a new one.",
  },
  account_deleted: {
    status: 403,
    message:
      "You asked us to delete this account, so it can't sign in. The address can start afresh within 30 days.",
  },
};

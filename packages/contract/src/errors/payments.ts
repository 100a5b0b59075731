export const PAYMENT_ERRORS = {
  payments_off: { status: 409, message: "Payments off" },
  payments_not_configured: {
    status: 503,
    message:
      "Payouts can't be linked, because this service has no payment provider yet.",
  },
  provider_unavailable: {
    status: 503,
    message: "The payment provider isn't answering. Try again in a moment.",
  },
  signature_invalid: {
    status: 400,
    message: "The event's signature doesn't match its body.",
  },
  bill_frozen: {
    status: 409,
    message:
      "Line items can't change once payment is requested or the job has ended.",
  },
  total_not_positive: {
    status: 400,
    message: "Add line items so that the total is above zero.",
  },
  total_too_large: {
    status: 400,
    message: "That total is too large for one bill.",
  },
  total_changed: {
    status: 409,
    message:
      "Someone has just changed this bill. Check the total and try again.",
  },
  payment_not_retryable: {
    status: 409,
    message: "This payment can't be retried.",
  },
  payment_not_requested: {
    status: 409,
    message: "There is nothing to pay for this job yet.",
  },
  payment_not_withdrawable: {
    status: 409,
    message:
      "This payment is going through or is already paid, so it can't be withdrawn.",
  },
  payment_not_refundable: {
    status: 409,
    message: "Only a paid job can be refunded.",
  },
  payment_not_recordable: {
    status: 409,
    message: "A job booked through Doorstep is paid by card in Doorstep.",
  },
  new_card_required: {
    status: 409,
    message: "That card has failed too many times. Pay with another card.",
  },
  approval_closed: {
    status: 409,
    message:
      "That total is no longer waiting for an answer. Check the latest bill.",
  },
  invoice_not_issued: {
    status: 409,
    message: "There is no invoice until payment is requested.",
  },
};

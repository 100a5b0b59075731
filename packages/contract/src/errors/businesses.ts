export const BUSINESS_ERRORS = {
  postcode_unknown: {
    status: 400,
    message: "We don't know that postcode. Check it, or try one nearby.",
  },
  job_not_repeating: { status: 409, message: "This job doesn't repeat." },
};

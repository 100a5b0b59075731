export const COMMON_ERRORS = {
  invalid_input: {
    status: 400,
    message: "Check what you entered and try again.",
  },
  unauthenticated: {
    status: 401,
    message: "Your session has ended. Sign in again.",
  },
  access_denied: {
    status: 403,
    message: "You don't have permission to do that.",
  },
  not_found: {
    status: 404,
    message: "We couldn't find that. It may have been removed.",
  },
  payload_too_large: {
    status: 413,
    message: "That is too large to send. Make it smaller and try again.",
  },
  rate_limited: {
    status: 429,
    message: "Too many tries. Wait a few minutes and try again.",
  },
  internal_error: {
    status: 500,
    message: "Something went wrong on our side. Try again.",
  },
  service_unavailable: {
    status: 503,
    message: "Doorstep can't do that right now. Try again in a moment.",
  },
  /** Raised by the app when a request gets no response. */
  offline: { status: 503, message: "You're offline" },
};

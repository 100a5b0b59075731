export const RATING_ERRORS = {
  rating_closed: {
    status: 409,
    message: "Ratings open when a job is paid and close after 14 days.",
  },
  rating_not_allowed: {
    status: 409,
    message:
      "Only jobs booked through Doorstep by someone outside the business can be rated.",
  },
  already_rated: {
    status: 409,
    message:
      "A rating has already been sent for this job, and it can't be changed.",
  },
};

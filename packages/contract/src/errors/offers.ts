export const OFFER_ERRORS = {
  offer_taken: { status: 409, message: "This job was just taken" },
  offer_expired: { status: 409, message: "This offer has expired" },
  offer_declined: { status: 409, message: "You declined this offer" },
  offer_accepted: { status: 409, message: "You already accepted this offer" },
  offer_out_of_area: {
    status: 409,
    message: "This job is outside your service area or trades",
  },
  quote_required: { status: 400, message: "Enter a price range for this job." },
  request_booked: {
    status: 409,
    message: "This request is already booked. Cancel the job instead.",
  },
};

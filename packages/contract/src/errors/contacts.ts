export const CONTACT_ERRORS = {
  contact_exists: {
    status: 409,
    message: "You already have a client with these details.",
  },
  contact_has_open_jobs: {
    status: 409,
    message: "This client has open jobs. Finish or cancel them first.",
  },
};

export const SCHEDULE_ERRORS = {
  slot_unavailable: { status: 409, message: "Slot no longer free" },
};

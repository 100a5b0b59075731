export const TEAM_ERRORS = {
  already_in_business: {
    status: 409,
    message: "This account already belongs to a business.",
  },
  already_in_team: {
    status: 409,
    message: "This person is already on your team.",
  },
  team_full: {
    status: 409,
    message:
      "Your team is full. Remove a member or withdraw an invitation first.",
  },
};

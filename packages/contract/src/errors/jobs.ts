export const JOB_ERRORS = {
  job_action_not_allowed: {
    status: 409,
    message: "That can't be done at this stage of the job.",
  },
  job_reassigned: {
    status: 409,
    message: "This job was just reassigned. Check it and try again.",
  },
  job_moved: {
    status: 409,
    message: "This job has a new time. Check it and confirm again.",
  },
  job_time_passed: {
    status: 409,
    message: "This job's time has passed. Choose a new time for it.",
  },
  assignee_lacks_trade: {
    status: 409,
    message: "That person doesn't work in this trade. Choose someone else.",
  },
  assignee_busy: {
    status: 409,
    message: "That person isn't free then. Choose someone else or a new time.",
  },
  visit_before_job: {
    status: 409,
    message: "Choose a time after the job's first visit.",
  },
  job_after_visit: {
    status: 409,
    message:
      "That's after one of the job's further visits. Move or remove that visit first.",
  },
  too_many_visits: {
    status: 409,
    message:
      "This job can't take more visits. Bill it and book the rest as a new job.",
  },
};

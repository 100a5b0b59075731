import { expect, test } from "vitest";
import { KeywordInterpreter } from "../../fakes/keyword-interpreter";
import { JOB_DESCRIPTIONS } from "./job-descriptions";

test.each(Object.entries(JOB_DESCRIPTIONS))(
  "the description of %s is interpreted as that job type",
  async (jobType, description) => {
    expect(
      await new KeywordInterpreter().interpretJob({ description }),
    ).toMatchObject({ jobTypes: [jobType], confidence: 0.82 });
  },
);

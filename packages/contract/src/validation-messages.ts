import type { z } from "zod";

type Issue = z.core.$ZodRawIssue;

const TYPE_MESSAGES: Record<string, string> = {
  string: "Enter text.",
  number: "Enter a number.",
  int: "Enter a whole number.",
  boolean: "Use true or false.",
  array: "Send a list.",
  object: "Send a JSON object.",
};

function describeBound(
  comparison: string,
  bound: number | bigint,
  origin: string,
): string {
  const limit = `${comparison} ${bound.toString()}`;
  if (origin === "string") return `Use ${limit} characters.`;

  return origin === "array" ? `Choose ${limit}.` : `Enter ${limit}.`;
}

/** Returns the user-facing sentence for a validation issue whose schema sets no message. */
export function describeIssue(issue: Issue): string {
  if (issue.input === undefined || issue.input === "") return "Fill this in.";

  switch (issue.code) {
    case "invalid_type":
      return TYPE_MESSAGES[issue.expected] ?? "Check this value.";
    case "too_small":
      return describeBound(
        issue.inclusive ? "at least" : "more than",
        issue.minimum,
        issue.origin,
      );
    case "too_big":
      return describeBound(
        issue.inclusive ? "at most" : "less than",
        issue.maximum,
        issue.origin,
      );
    case "invalid_value":
      return `Choose one of: ${issue.values.join(", ")}.`;
    default:
      return "Check this value.";
  }
}

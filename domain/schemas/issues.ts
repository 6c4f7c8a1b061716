import type * as z from "zod";
import type { UserMessage } from "../refusals";

/** The options of a `refine` whose failure has a second line of help. */
export const toIssueOptions = ({ message, help }: UserMessage) => ({ error: message, params: { help } });

export function getIssueMessage(issue: z.core.$ZodIssue): UserMessage {
  const help: unknown = issue.code === "custom" && issue.params?.help;
  return typeof help === "string" ? { message: issue.message, help } : { message: issue.message };
}

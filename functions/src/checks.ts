import type * as z from "zod";
import { hasAccess, hasAnyRole, isSignInCurrent, type SignIn } from "../../domain/access";
import type { User } from "../../domain/model";
import type { FieldRefusals } from "../../domain/orderRules";
import { Refusal } from "../../domain/refusals";
import { checkDataFormat } from "./dataFormat";
import type { Reader } from "./store/reader";

export function checkInput<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [first] = result.error.issues;
  throw new Refusal("invalid", [first?.path.join("."), first?.message].filter(Boolean).join(": "));
}

export function checkFieldRefusals(refusals: FieldRefusals<string>) {
  const refusal = Object.values(refusals).find((candidate) => candidate !== null);
  if (refusal) throw refusal;
}

/** Every call starts here. It reads the user's document, because a token outlives a loss of access by up to an hour. */
export async function checkCaller(reader: Reader, callerId: string, signIn: SignIn | undefined): Promise<User> {
  const [user] = await Promise.all([reader.getUser(callerId), checkDataFormat(reader)]);
  if (!user || !hasAccess(user)) throw new Refusal("no-access");
  if (signIn && !isSignInCurrent(user, signIn)) throw new Refusal("no-access");
  return user;
}

export function checkAdmin(actor: User) {
  if (!hasAnyRole(actor, "admin")) throw new Refusal("not-allowed");
}

/** Version 0 asks for something new. */
export function checkVersion(stored: { version: number } | null, version: number) {
  if ((stored?.version ?? 0) !== version) throw new Refusal(stored ? "changed" : "not-found");
}

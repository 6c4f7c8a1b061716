import { randomBytes } from "node:crypto";
import type { Auth } from "firebase-admin/auth";
import { Refusal } from "../../../domain/refusals";
import type { Context } from "../context";
import { Reader } from "../store/reader";
import type { Actor, CommandContext } from "../work";

/** Nobody ever sees it; the suffix meets any password policy that the project may set. */
const generatePassword = () => `${randomBytes(18).toString("base64url")}aA1!`;

export const findAccountByEmail = async (email: string, auth: Auth) => (await auth.getUsers([{ email }])).users[0];

/**
 * The uid of an Auth account for a new user. It grants nothing until the user's document is stored.
 * Anyone can sign up with any address, so whoever made an account earlier is first locked out of it.
 */
export async function openAccount(uid: string, email: string, { auth, store }: CommandContext<Actor>): Promise<string> {
  const { users } = await auth.getUsers([{ email }, { uid }]);
  // An account under this uid and another address is left from an attempt that failed before its commit.
  const earlier = users.find((account) => account.email === email) ?? users[0];
  if (!earlier) return (await auth.createUser({ uid, email, password: generatePassword() })).uid;

  if (await store.user(earlier.uid)) throw new Refusal("email-taken");
  await auth.updateUser(earlier.uid, { email, password: generatePassword() });
  await auth.revokeRefreshTokens(earlier.uid);
  return earlier.uid;
}

/** Makes the Auth account agree with the user's document. Safe to repeat. */
export async function syncAccount(uid: string, context: Context): Promise<void> {
  const { auth, db } = context;
  const user = await new Reader(db).user(uid);
  if (!user) return;

  const { email, displayName, active, roles, departmentId } = user;
  const profile = { email, displayName, disabled: !active };
  // Its owner can delete an account, and so can anyone with the Firebase console.
  const [account] = (await auth.getUsers([{ uid }])).users;
  await (account ? auth.updateUser(uid, profile) : auth.createUser({ ...profile, uid, password: generatePassword() }));
  await auth.setCustomUserClaims(uid, { roles: active ? roles : [], departmentId });
  // Only on deactivation: revoking at a change of role would sign the person out.
  if (!active) await auth.revokeRefreshTokens(uid);

  // Auth has no transactions, so these writes may have landed on top of a newer change's.
  if ((await new Reader(db).user(uid))?.version !== user.version) await syncAccount(uid, context);
}

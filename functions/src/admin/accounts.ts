import { randomBytes } from "node:crypto";
import type { Auth, UserRecord } from "firebase-admin/auth";
import pRetry from "p-retry";
import type { User } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import type { Context } from "../context";
import { Reader } from "../store/reader";

/** What Auth reports when a concurrent sync has just created or deleted the same account. */
const RACE_CODES: unknown[] = ["auth/uid-already-exists", "auth/email-already-exists", "auth/user-not-found"];

const RETRY_OPTIONS = {
  retries: 3,
  minTimeout: 50,
  shouldRetry: (error: Error) => "code" in error && RACE_CODES.includes(error.code),
};

/** Nobody ever sees it; the suffix meets any password policy that the project may set. */
const generatePassword = () => `${randomBytes(18).toString("base64url")}aA1!`;

/** Refuses `email` if another user's Auth account has it. Auth lets users change their own address. */
export async function checkAccountEmail({ id, email }: Pick<User, "id" | "email">, auth: Auth, reader: Reader) {
  const [account] = (await auth.getUsers([{ email }])).users;
  if (account && account.uid !== id && (await reader.getUser(account.uid))) throw new Refusal("email-taken");
}

const getClaims = ({ active, roles, departmentId, emailChangedAt }: User) => ({
  roles: active ? roles : [],
  departmentId,
  // Records which change of address the password was last replaced for.
  ...(emailChangedAt && { emailChangedAt }),
});

const getProfile = ({ email, displayName, active }: User) => ({ email, displayName, disabled: !active });

async function updateAccount({ customClaims }: UserRecord, user: User, auth: Auth) {
  const hasNewOwner = !customClaims || customClaims.emailChangedAt !== getClaims(user).emailChangedAt;
  await auth.updateUser(user.id, { ...getProfile(user), ...(hasNewOwner && { password: generatePassword() }) });
  // Not at a change of role, which must not sign the user out.
  if (hasNewOwner || !user.active) await auth.revokeRefreshTokens(user.id);
}

async function writeAccount(user: User, { auth, db }: Context) {
  const { users: accounts } = await auth.getUsers([{ uid: user.id }, { email: user.email }]);
  const account = accounts.find(({ uid }) => uid === user.id);
  const otherAccount = accounts.find(({ uid }) => uid !== user.id);

  // Anyone can sign up with any address. Adopting that account would hand its existing tokens the user's uid.
  if (otherAccount && !(await new Reader(db).getUser(otherAccount.uid))) await auth.deleteUser(otherAccount.uid);

  if (account) await updateAccount(account, user, auth);
  else await auth.createUser({ ...getProfile(user), uid: user.id, password: generatePassword() });
  await auth.setCustomUserClaims(user.id, getClaims(user));
}

/** Makes the Auth account agree with the committed user document. It is idempotent, and the only writer to Auth. */
export async function syncAccount(uid: string, context: Context): Promise<void> {
  const user = await new Reader(context.db).getUser(uid);
  if (!user) return;
  await pRetry(() => writeAccount(user, context), RETRY_OPTIONS);

  // Auth has no transactions, so these writes may have landed on top of a newer change's.
  if ((await new Reader(context.db).getUser(uid))?.version !== user.version) await syncAccount(uid, context);
}

export const PASSWORD_LINK_HELP =
  "A link expires in an hour. After that, they tap Set or reset password on the sign-in screen.";

export const SIGN_IN_INSTRUCTIONS =
  "You now have an account in Mohar, our app for purchase approvals. Open it, enter your work e-mail and tap " +
  "Set or reset password. Use the link in the mail within an hour.";

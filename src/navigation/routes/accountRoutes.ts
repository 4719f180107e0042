export type AccountRoutes = {
  /** The Welcome screen while nobody's records are open. */
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  Privacy: undefined;
  Backups: undefined;
  Import: undefined;
};

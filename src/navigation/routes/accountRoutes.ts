export type AccountRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  Backups: undefined;
  Import: undefined;
};

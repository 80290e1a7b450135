import { AcceptInviteScreen } from './AcceptInviteScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { LinkSentScreen } from './LinkSentScreen';
import * as translations from './locales';
import { MagicLinkScreen } from './MagicLinkScreen';
import { PasteLinkScreen } from './PasteLinkScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export const signedOutScreens = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  LinkSent: LinkSentScreen,
};

/** Available with and without a session. */
export const linkScreens = {
  AcceptInvite: AcceptInviteScreen,
  MagicLink: MagicLinkScreen,
  PasteLink: PasteLinkScreen,
  ResetPassword: ResetPasswordScreen,
};

export const authFeature = {
  translations,
  stackScreens: { ChangePassword: ChangePasswordScreen, DeleteAccount: DeleteAccountScreen },
  linkRoutes: { invite: 'AcceptInvite', magic: 'MagicLink', reset: 'ResetPassword' },
};

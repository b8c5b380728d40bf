import { CreateInstituteScreen } from '../../screens/auth/CreateInstituteScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { NeedsAttentionScreen } from '../../screens/teaching/account/NeedsAttentionScreen';
import type { RouteTable } from './routeTable';

export type AccountParams = {
  SignIn: undefined;
  CreateInstitute: undefined;
  NeedsAttention: undefined;
};

export const accountRoutes: RouteTable<AccountParams> = {
  SignIn: { screen: SignInScreen, path: 'sign-in', access: 'signedOut' },
  CreateInstitute: { screen: CreateInstituteScreen, path: 'create-institute', access: 'noInstitute' },
  NeedsAttention: { screen: NeedsAttentionScreen, path: 'needs-attention', access: 'teaching' },
};

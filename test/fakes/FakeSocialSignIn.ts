import type {
  SocialCredential,
  SocialProviderConfig,
  SocialSignIn,
} from '@/types/services';

type ProviderKind = SocialProviderConfig['kind'];

/** The user cancels unless `credential` is set. */
export class FakeSocialSignIn implements SocialSignIn {
  credential: SocialCredential | null = null;
  supportedKinds: ProviderKind[] = ['oidc', 'apple'];
  readonly requests: SocialProviderConfig[] = [];

  isSupported = (kind: ProviderKind) => this.supportedKinds.includes(kind);

  authorize = async (provider: SocialProviderConfig) => {
    this.requests.push(provider);
    return this.credential;
  };
}

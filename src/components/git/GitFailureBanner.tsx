import type { ReactElement } from 'react';
import { toError } from '../../lib/errors/to-error';
import type { GitFailure } from '../../lib/git/git-activity';
import { describeGitError } from '../../lib/git/git-wording';
import { type GitErrorCode, isGitError } from '../../protocol/git-error';
import { isAuthenticationError } from '../../protocol/ssh';
import { AuthenticationBanner } from '../credentials/AuthenticationBanner';
import { Banner } from '../ui/Banner';
import type { ButtonProps } from '../ui/Button';

type BannerAction = Pick<ButtonProps, 'label' | 'onPress'>;

interface GitFailureBannerProps {
  failure: GitFailure;
  /** The way out of each kind of failure that has one. */
  remedies?: Partial<Record<GitErrorCode, BannerAction>>;
  onDismiss?: () => void;
}

export function GitFailureBanner({ failure, remedies, onDismiss }: GitFailureBannerProps): ReactElement {
  const { title, error, credentialId } = failure;
  if (isAuthenticationError(error))
    return <AuthenticationBanner host={error.host} credentialId={credentialId} />;

  const remedy = isGitError(error) ? remedies?.[error.code] : undefined;
  const action = remedy ?? (onDismiss && { label: 'Dismiss', onPress: onDismiss });
  if (toError(error).name === 'OfflineError')
    return (
      <Banner
        tone="error"
        title="No network connection"
        message="Nothing was changed. Connect, then try again."
        action={action}
      />
    );
  return <Banner tone="error" title={title} message={describeGitError(error)} action={action} />;
}

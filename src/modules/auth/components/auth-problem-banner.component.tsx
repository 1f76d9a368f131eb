import type { ReactElement } from 'react';
import type { AuthProblem } from '../../../core/errors';
import { Banner } from '../../../shared/components/feedback/banner.component';

const PROBLEM_TEXTS: Record<AuthProblem, { title: string; message: string }> = {
  'wrong-details': {
    title: 'Wrong details',
    message: 'Check your e-mail and password.',
  },
  'not-approved': {
    title: 'Account not approved',
    message: 'Ask your logistics company to approve your account.',
  },
  'not-registered': {
    title: 'Registration required',
    message:
      'This account isn’t registered as a driver. Contact your logistics company.',
  },
  'deletion-requested': {
    title: 'Deletion under way',
    message:
      'This account is closed. Your data will be removed within 30 days.',
  },
  'too-many-attempts': {
    title: 'Too many attempts',
    message: 'Wait a few minutes, then try again.',
  },
  network: {
    title: 'No connection',
    message: 'Check your signal and try again.',
  },
  'session-expired': {
    title: 'Please sign in again',
    message: 'Any unsent work is saved and will be sent when you do.',
  },
};

interface AuthProblemBannerProps {
  problem: AuthProblem;
  onRetry: () => void;
}

export function AuthProblemBanner({
  problem,
  onRetry,
}: AuthProblemBannerProps): ReactElement {
  const texts = PROBLEM_TEXTS[problem];
  if (problem === 'network') {
    return (
      <Banner
        {...texts}
        tone="warning"
        icon="cloud-offline-outline"
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }
  return (
    <Banner
      {...texts}
      tone={problem === 'wrong-details' ? 'danger' : 'warning'}
      icon="alert-circle"
    />
  );
}

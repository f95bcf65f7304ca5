import { Component, type PropsWithChildren } from 'react';

import { logAndDescribe } from '@/src/utils/errors';
import { FailureView } from './FailureView';

type Props = PropsWithChildren<{ goBack?: (() => void) | undefined }>;

/** Keeps a crash inside its screen. Where there is no screen to go back to, it offers to draw this one again. */
export class CrashBoundary extends Component<Props, { message: string | null }> {
  state = { message: null };

  static getDerivedStateFromError(error: unknown) {
    return { message: logAndDescribe('Drawing a screen', error) };
  }

  render() {
    const { children, goBack } = this.props;
    if (this.state.message === null) return children;
    return (
      <FailureView
        title="This screen stopped working"
        message={`Your jobs and photos are safe. (${this.state.message})`}
        action={goBack ? 'Go back' : 'Try again'}
        onAction={goBack ?? (() => this.setState({ message: null }))}
      />
    );
  }
}

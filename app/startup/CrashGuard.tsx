import { Component, type ReactNode } from 'react'
import { StartupMessage } from './StartupMessage'

interface CrashGuardProps {
  children: ReactNode
}

interface CrashGuardState {
  hasCrashed: boolean
}

/** The store lives above this, so a screen that throws costs no work. */
export class CrashGuard extends Component<CrashGuardProps, CrashGuardState> {
  override state: CrashGuardState = { hasCrashed: false }

  static getDerivedStateFromError(): CrashGuardState {
    return { hasCrashed: true }
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children
    return <StartupMessage kind="failed" onRetry={() => this.setState({ hasCrashed: false })} />
  }
}

import type { Permissions, PermissionState } from '../../src/services/ports/permissions';

export type PermissionPrompt = 'whileUsing' | 'always' | 'motion' | 'notifications';

export interface PromptAnswers {
  whileUsing: 'allow' | 'allowApproximate' | 'deny';
  always: 'allow' | 'deny';
}

/** Starts as a fresh install whose user allows every prompt. */
export class FakePermissions implements Permissions {
  state: PermissionState = {
    location: 'undetermined',
    isLocationPrecise: true,
    areLocationServicesEnabled: true,
  };
  answers: PromptAnswers = { whileUsing: 'allow', always: 'allow' };
  readonly shownPrompts: PermissionPrompt[] = [];
  readonly openedSettings: ('app' | 'location')[] = [];

  /** Simulates a change in the system settings. */
  setState(changes: Partial<PermissionState>): void {
    this.state = { ...this.state, ...changes };
  }

  setAnswers(changes: Partial<PromptAnswers>): void {
    this.answers = { ...this.answers, ...changes };
  }

  async getState(): Promise<PermissionState> {
    return this.state;
  }

  async requestWhileUsingLocation(): Promise<void> {
    if (this.state.location === 'undetermined') {
      this.shownPrompts.push('whileUsing');
      this.setState({
        location: this.answers.whileUsing === 'deny' ? 'denied' : 'whileUsing',
        isLocationPrecise: this.answers.whileUsing === 'allow',
      });
    }
  }

  async requestAlwaysLocation(): Promise<void> {
    if (this.state.location === 'whileUsing') {
      this.shownPrompts.push('always');
      this.setState({ location: this.answers.always === 'allow' ? 'always' : 'whileUsing' });
    }
  }

  async requestMotion(): Promise<void> {
    this.showPromptOnce('motion');
  }

  async requestNotifications(): Promise<void> {
    this.showPromptOnce('notifications');
  }

  async openAppSettings(): Promise<void> {
    this.openedSettings.push('app');
  }

  async openLocationSettings(): Promise<void> {
    this.openedSettings.push('location');
  }

  private showPromptOnce(prompt: PermissionPrompt): void {
    if (!this.shownPrompts.includes(prompt)) {
      this.shownPrompts.push(prompt);
    }
  }
}

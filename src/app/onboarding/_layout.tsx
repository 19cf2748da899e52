export { OnboardingLayout as default } from '../../screens/onboarding/onboarding-layout';

/** A step that a link opens has the first step below it. */
export const unstable_settings = { anchor: 'index' };

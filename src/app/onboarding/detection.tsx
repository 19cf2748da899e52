export { DetectionStep as default } from '../../screens/onboarding/detection-step';

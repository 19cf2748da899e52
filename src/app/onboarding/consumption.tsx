export { ConsumptionStep as default } from '../../screens/onboarding/consumption-step';

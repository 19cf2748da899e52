export { FuelTypeStep as default } from '../../screens/onboarding/fuel-type-step';

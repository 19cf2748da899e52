export { LicenseTextScreen as default } from '../../../screens/licenses/license-text-screen';

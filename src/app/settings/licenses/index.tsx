export { LicensesScreen as default } from '../../../screens/licenses/licenses-screen';

export { RiderScreen as default } from '../../../screens/rider/rider-screen';

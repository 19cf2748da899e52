export { SettleUpScreen as default } from '../../../screens/rider/settle-up-screen';

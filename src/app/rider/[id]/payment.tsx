export { PaymentScreen as default } from '../../../screens/rider/payment-screen';
